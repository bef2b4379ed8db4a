import treasureMap from '@iconify-icons/game-icons/treasure-map';
import { useRouter } from 'expo-router';

import { EmptyState } from './empty-state';
import { Header } from './header';
import { Screen } from './screen';

export function NotFoundScreen({
  message = 'That link doesn’t lead anywhere in Lobbylark.',
}: {
  message?: string;
}) {
  const router = useRouter();

  return (
    <Screen header={<Header title="Not found" hasBackButton hasOverlap />}>
      <EmptyState
        icon={treasureMap}
        title="You’re off the map"
        message={message}
        action={{
          label: 'Go to Radar',
          onPress: () => {
            router.dismissTo('/');
          },
        }}
      />
    </Screen>
  );
}
