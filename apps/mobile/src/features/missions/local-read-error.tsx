import { ErrorState } from '@/components/error-state';

/** Takes the place of progress that the phone's database failed to return. */
export function LocalReadError({ onRetry }: { onRetry: () => Promise<unknown> }) {
  return (
    <ErrorState
      title="Couldn’t load your progress"
      message="Nothing is lost. Please try again."
      onRetry={() => void onRetry()}
    />
  );
}
