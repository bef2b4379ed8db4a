import { useLocalMutation } from '@/db/local-queries';
import type { RecordInput, RecordTable } from '@/db/record-type';
import { deleteRecord, saveRecord } from '@/db/records';

import { showUndoToast } from './toast';

/** Returns a function that deletes a record of `table` and shows `toastTitle` with an Undo button. */
export function useUndoableDelete<Table extends RecordTable>(table: Table, toastTitle: string) {
  const { mutate: restore } = useLocalMutation<RecordInput<Table>>((transaction, record) =>
    saveRecord(transaction, table, record),
  );
  const { mutateAsync: remove } = useLocalMutation<string>((transaction, id) =>
    deleteRecord(transaction, table, id),
  );

  return (record: RecordInput<Table>) => {
    // Unlike the callbacks of `mutate`, a promise settles after the screen closes. The query client shows a failure.
    remove(record.id).then(
      () => showUndoToast(toastTitle, () => restore(record)),
      () => undefined,
    );
  };
}
