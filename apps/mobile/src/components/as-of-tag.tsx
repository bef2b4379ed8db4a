import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme/tokens';

import { Chip } from './chip';

interface AsOfTagProps {
  /** The formatted sample time, such as "8:20 AM". */
  timeLabel: string;
  isOffline: boolean;
}

export function AsOfTag({ timeLabel, isOffline }: AsOfTagProps) {
  return (
    <View style={styles.backing}>
      <Chip
        color={colors.warning}
        icon={isOffline ? WifiOff : Clock}
        label={`${isOffline ? 'Offline ·' : 'Data'} as of ${timeLabel}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The opaque fill keeps the tag's contrast where it overlaps a header.
  backing: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
