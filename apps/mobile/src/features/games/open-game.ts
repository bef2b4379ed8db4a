import { router } from 'expo-router';

export function openGame(universeId: string): void {
  router.push({ pathname: '/games/[universeId]', params: { universeId } });
}
