import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';

import { Header } from '@/components/header';
import { LinkRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionHeading } from '@/components/section-heading';
import { useSettings } from '@/db/settings';
import { AdConsentRow } from '@/features/ads/ad-consent-row';
import { BackupRow } from '@/features/backup/backup-row';
import { CreatorSettingRow } from '@/features/creator/creator-setting-row';
import { ExportRow } from '@/features/data/export-row';
import { ImportRow } from '@/features/data/import-row';
import { PlusRow } from '@/features/plus/plus-row';
import { colors } from '@/theme/tokens';

import { DeleteAllRow } from './delete-all-row';
import { NotificationSettings } from './notification-settings';

export function SettingsScreen() {
  const settings = useSettings();

  return (
    <Screen header={<Header title="Settings" subtitle="Make Lobbylark yours" hasBackButton />}>
      <SectionHeading title="Notifications" icon={Bell} />
      <NotificationSettings settings={settings} />

      <SectionHeading title="Preferences" icon={SlidersHorizontal} />
      <RowGroup>
        <CreatorSettingRow name="threshold" />
        <AdConsentRow />
        <PlusRow />
      </RowGroup>

      <SectionHeading title="Your data" icon={Database} />
      <RowGroup>
        <BackupRow />
        <ExportRow />
        <ImportRow />
        <DeleteAllRow />
      </RowGroup>

      <RowGroup>
        <LinkRow
          title="About Lobbylark"
          description="Privacy, credits and version"
          icon={Info}
          color={colors.secondary}
          onPress={() => router.push('/about')}
        />
      </RowGroup>
    </Screen>
  );
}
