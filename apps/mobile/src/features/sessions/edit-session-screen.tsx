import { useLocalSearchParams } from 'expo-router';

import { Header } from '@/components/header';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { NotFoundScreen } from '@/components/not-found-screen';
import { Screen } from '@/components/screen';
import { SkeletonCard } from '@/components/skeleton';
import { showToast } from '@/components/toast';
import { saveRecord } from '@/db/records';
import { playSessionTable } from '@/db/schema/profile';
import { useServices } from '@/services/services-context';

import { SessionForm } from './session-form';
import { useSession } from './session-queries';

const TITLE = 'Edit session';
const SUBTITLE = 'Change what you logged';

export function EditSessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { database } = useServices();
  const query = useSession(id);

  if (query.data === undefined) {
    return (
      <Screen header={<Header title={TITLE} subtitle={SUBTITLE} hasBackButton hasOverlap />}>
        <LocalQueryFallback query={query}>
          <SkeletonCard contentHeight={52} />
          <SkeletonCard contentHeight={196} />
        </LocalQueryFallback>
      </Screen>
    );
  }
  if (query.data === null) {
    return <NotFoundScreen message="That session was deleted." />;
  }

  const { universeId, gameName, genre, minutes, date } = query.data;
  return (
    <SessionForm
      title={TITLE}
      subtitle={SUBTITLE}
      defaultValues={{ universeId, gameName, genre, minutes: String(minutes), date }}
      onSave={async (values) => {
        await database.write((transaction) =>
          saveRecord(transaction, playSessionTable, { ...values, id }),
        );
        showToast({ kind: 'success', title: 'Session updated' });
      }}
    />
  );
}
