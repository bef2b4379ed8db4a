import { router } from 'expo-router';

export function openMetric(key: string): void {
  router.push({ pathname: '/metrics/[key]', params: { key } });
}
