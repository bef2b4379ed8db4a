import ringingBell from '@iconify-icons/game-icons/ringing-bell';
import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eye from 'lucide-react-native/icons/eye';

import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ListScreen } from '@/components/list-screen';
import { QueryStatus } from '@/components/query-status';
import { useLocalMutation } from '@/db/local-queries';

import { markAlertsRead, useAlerts, useUnreadAlertCount } from './alert-records';
import { AlertRow } from './alert-row';
import { SPIKE_PCT } from './alert-rules';
import { DeliveryNote, PermissionNotice, useLastCheckedLabel } from './check-status';
import { EmptyList } from './empty-list';
import { useWatchedPrices } from './use-price-alerts';
import { useWatches } from './watches';

export function AlertsScreen() {
  const alertsQuery = useAlerts();
  const pricesQuery = useWatchedPrices();
  const hasWatches = (useWatches().data?.length ?? 0) > 0;

  return (
    <ListScreen
      header={<AlertsHeader />}
      data={alertsQuery.data}
      keyExtractor={(alert) => alert.id}
      renderItem={({ item }) => <AlertRow alert={item} />}
      onRefresh={pricesQuery.refetch}
      empty={
        <EmptyList
          query={alertsQuery}
          icon={ringingBell}
          title="No alerts yet"
          message={`You get one when an item you watch jumps ${SPIKE_PCT}% or hits your target price.`}
        />
      }
      footer={hasWatches && <DeliveryNote />}
    >
      {hasWatches && (
        <>
          <QueryStatus query={pricesQuery} sampledAt={pricesQuery.data?.checkedAt} />
          <PermissionNotice />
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
