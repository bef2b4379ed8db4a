import ringingBell from '@iconify-icons/game-icons/ringing-bell';
import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';

import { LinkRow, RowGroup } from '@/components/list-row';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { SectionHeading } from '@/components/section-heading';
import { SkeletonRows } from '@/components/skeleton';
import { useAlerts } from '@/features/alerts/alert-records';
import { AlertRow } from '@/features/alerts/alert-row';
import { useWatches } from '@/features/alerts/watches';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme/tokens';

const VISIBLE_ALERT_COUNT = 2;

function NoAlertsRow() {
  const router = useRouter();
  const watchCount = useWatches().data?.length ?? 0;
  const isWatching = watchCount > 0;

  return (
    <RowGroup>
      <LinkRow
        icon={ringingBell}
        color={colors.warning}
        title="No price spikes yet"
        description={
          isWatching
            ? `You’re watching ${formatCount(watchCount, 'item')}`
            : 'Watch an item to hear when it jumps'
        }
        onPress={() => router.push(isWatching ? '/watchlist' : '/economy')}
      />
    </RowGroup>
  );
}

export function AlertsSection() {
  const router = useRouter();
  const query = useAlerts();
  const alerts = query.data;
  const seeAll = {
    label: 'See all',
    'aria-label': 'See all alerts',
    onPress: () => router.push('/alerts'),
  };

  return (
    <>
      <SectionHeading title="Alerts" icon={Bell} action={alerts?.length ? seeAll : undefined} />
      {alerts === undefined && (
        <LocalQueryFallback query={query}>
          <SkeletonRows rowCount={1} />
        </LocalQueryFallback>
      )}
      {alerts?.length === 0 && <NoAlertsRow />}
      {alerts?.slice(0, VISIBLE_ALERT_COUNT).map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </>
  );
}
