import { useRouter } from 'expo-router';

/** Returns a function that pops the screen, or opens Radar when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();

  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  };
}
