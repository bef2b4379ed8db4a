import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';

import { Dialog } from '@/components/dialog';
import { LinkRow } from '@/components/list-row';
import { useServices } from '@/services/services-context';
import { colors } from '@/theme/tokens';

import { getImportErrorMessage, previewImport } from './import-file';
import { ImportPreviewDialog } from './import-preview-dialog';

export function ImportRow() {
  const services = useServices();
  const picking = useMutation({ mutationFn: previewImport, meta: { handlesError: true } });

  return (
    <>
      <LinkRow
        title="Import a file"
        description={picking.isPending ? 'Reading the file…' : 'Bring in an export from any phone'}
        icon={Download}
        color={colors.success}
        isDisabled={picking.isPending}
        onPress={() => picking.mutate(services)}
      />
      {picking.data && <ImportPreviewDialog preview={picking.data} onClose={picking.reset} />}
      {picking.error && (
        <Dialog
          isVisible
          icon={FileX}
          iconColor={colors.error}
          title="Nothing was imported"
          message={getImportErrorMessage(picking.error)}
          onDismiss={picking.reset}
          actions={[{ label: 'OK', onPress: picking.reset }]}
        />
      )}
    </>
  );
}
