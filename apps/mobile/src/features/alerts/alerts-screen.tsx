import ringingBell from '@iconify-icons/game-icons/ringing-bell';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';

import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { QueryStatus } from '@/components/query-status';
import { SkeletonRows } from '@/components/skeleton';
import { useLocalMutation } from '@/db/local-queries';

import { markAlertsRead, useAlerts, useUnreadAlertCount } from './alert-records';
import { AlertRow } from './alert-row';
import { SPIKE_PCT } from './alert-rules';
import { DeliveryNote, DeniedPermissionNotice, useLastCheckedLabel } from './check-status';
import { useWatchedPrices } from './use-price-alerts';
import { useWatches } from './watches';

export function AlertsScreen() {
  const alerts = useAlerts().data;
  const pricesQuery = useWatchedPrices();
  const hasWatches = (useWatches().data?.length ?? 0) > 0;

  return (
    <ListScreen
      header={<AlertsHeader />}
      data={alerts}
      keyExtractor={(alert) => alert.id}
      renderItem={({ item }) => <AlertRow alert={item} />}
      onRefresh={pricesQuery.refetch}
      empty={<AlertsPlaceholder hasWatches={hasWatches} />}
      footer={hasWatches && <DeliveryNote />}
    >
      {hasWatches && (
        <>
          <QueryStatus query={pricesQuery} sampledAt={pricesQuery.data?.checkedAt} />
          <DeniedPermissionNotice />
        </>
      )}
    </ListScreen>
  );
}

function AlertsHeader() {
  const unreadCount = useUnreadAlertCount();
  const markRead = useLocalMutation(markAlertsRead);

  return (
    <Header
      title="Alerts"
      subtitle={useLastCheckedLabel() ?? 'Price changes of items you watch'}
      hasBackButton
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon={CheckCheck}
              label="Mark all as read"
              onPress={() => markRead.mutate(null)}
            />
          )}
          <IconButton icon={Eye} label="Watchlist" onPress={() => router.navigate('/watchlist')} />
        </>
      }
    />
  );
}

function AlertsPlaceholder({ hasWatches }: { hasWatches: boolean }) {
  const query = useAlerts();
  if (query.data === undefined) {
    return (
      <LocalQueryFallback query={query}>
        <SkeletonRows rowCount={4} />
      </LocalQueryFallback>
    );
  }
  return (
    <EmptyState
      icon={ringingBell}
      title="No alerts yet"
      message={
        hasWatches
          ? `They show up here when an item you watch jumps ${SPIKE_PCT}% or hits your target.`
          : `Watch an item, and we’ll tell you when its price jumps ${SPIKE_PCT}%.`
      }
      action={{ label: 'Browse items', onPress: () => router.dismissTo('/economy') }}
    />
  );
}
