import { showToast } from '@/components/toast';
import { formatMinutes } from '@/lib/format';
import { useServices } from '@/services/services-context';

import { logSession } from './session-records';
import type { SessionValues } from './session-schema';

/** The returned function rejects when the write fails, and leaves that error to the form. */
export function useLogSession() {
  const { database } = useServices();

  return async (values: SessionValues) => {
    await database.write((transaction) => logSession(transaction, values));
    showToast({
      kind: 'success',
      title: 'Session logged',
      message: `${formatMinutes(values.minutes)} of ${values.gameName}`,
    });
  };
}
