import { useMutation } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';

import { LinkRow } from '@/components/list-row';
import { formatLocalDate } from '@/lib/dates';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { colors } from '@/theme/tokens';

import { readUserData } from './user-data';

async function shareExportFile({ clock, database, fileStore }: Services): Promise<void> {
  await fileStore.shareFile({
    name: `lobbylark-${formatLocalDate(clock.getNow())}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(await database.read(readUserData)),
  });
}

export function ExportRow() {
  const exporting = useMutation({ mutationFn: shareExportFile });
  const services = useServices();

  return (
    <LinkRow
      title="Export my data"
      description="Save everything as one JSON file"
      icon={Upload}
      color={colors.info}
      isDisabled={exporting.isPending}
      onPress={() => exporting.mutate(services)}
    />
  );
}
