import Radar from 'lucide-react-native/icons/radar';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { colors } from '@/theme/tokens';

import { getTrackingErrorMessage, useTrackGame } from './use-track-game';

/** Explains a game that is outside the ranked set, and offers to track it. */
export function TrackingBanner({ placeId, isTracked }: { placeId: string; isTracked: boolean }) {
  const tracking = useTrackGame();

  if (isTracked) {
    return (
      <Banner
        icon={Radar}
        color={colors.info}
        title="Tracking this game"
        message="It isn’t in Roblox’s charts, so it has no earnings index. Open it at least once a month to keep its history growing."
      />
    );
  }
  return (
    <Banner
      icon={Radar}
      title="Not in the charts right now"
      message={
        tracking.isError
          ? getTrackingErrorMessage(tracking.error)
          : 'Track it to get fresh numbers.'
      }
      isAlert={tracking.isError}
      trailing={
        <Button
          label="Track"
          tone="warning"
          size="small"
          isBusy={tracking.isPending}
          onPress={() => tracking.mutate(placeId)}
        />
      }
    />
  );
}
