import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { playSuccessHaptic } from '@/components/haptics';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { formatRecentTime } from '@/lib/dates';
import { useIsOnline } from '@/services/use-app-status';
import { useNow } from '@/services/use-time';
import { colors, spacing } from '@/theme/tokens';

import { getBackupErrorMessage } from './backup-errors';
import { useBackupQuery } from './backup-queries';

function describeStatus(isOnline: boolean, isFetching: boolean, error: Error | null) {
  if (!isOnline) {
    const message = 'Your progress is safe on this phone. We’ll back it up when you’re online.';
    return { icon: CloudOff, color: colors.warning, title: 'You’re offline', message };
  }
  if (isFetching) {
    const message = 'You can keep using the app while this finishes.';
    return { icon: CloudUpload, color: colors.info, title: 'Backing up…', message };
  }
  if (error) {
    const message = getBackupErrorMessage(error);
    return { icon: CloudAlert, color: colors.error, title: 'Couldn’t back up', message };
  }
  const message = 'This phone and your backup match. New progress is saved automatically.';
  return { icon: CloudCheck, color: colors.success, title: 'All backed up', message };
}

export function BackupStatusCard({ lastBackupAt }: { lastBackupAt: string | null }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { isFetching, error, refetch } = useBackupQuery();
  const { icon, color, title, message } = describeStatus(isOnline, isFetching, error);

  async function backUpNow(): Promise<void> {
    if ((await refetch()).isSuccess) {
      playSuccessHaptic();
      showToast({ kind: 'success', title: 'Backup finished' });
    }
  }

  return (
    <Card borderColor={color} style={styles.card}>
      <Row gap="md">
        <ArtToken icon={icon} color={color} size={56} />
        <Column isFlexible aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption">
            {lastBackupAt === null
              ? 'No backup from this phone yet'
              : `Last backup: ${formatRecentTime(lastBackupAt, now)}`}
          </Text>
        </Column>
      </Row>
      <Text color={colors.textMuted}>{message}</Text>
      <Button
        label="Back up now"
        icon={CloudUpload}
        isBusy={isOnline && isFetching}
        isDisabled={!isOnline}
        onPress={() => void backUpNow()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
