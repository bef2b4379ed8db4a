import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/dialog';
import { DropdownMenu } from '@/components/dropdown-menu';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { colors, spacing } from '@/theme/tokens';

import { GAME_SORTS, SORT_KEYS, type SortKey } from './game-sorts';

const SORT_OPTIONS = SORT_KEYS.map((value) => ({ value, label: GAME_SORTS[value].label }));

export function SortBar({ value, onChange }: { value: SortKey; onChange: (key: SortKey) => void }) {
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const isLargeText = useIsLargeText();
  const closeHelp = () => setIsHelpVisible(false);

  return (
    <Row isSpaceBetween style={isLargeText ? styles.stackedBar : styles.bar}>
      <Touchable
        accessibilityHint="Explains how games are ranked"
        onPress={() => setIsHelpVisible(true)}
        style={styles.helpButton}
      >
        <Icon icon={Info} size={14} color={colors.textMuted} />
        <Text variant="caption" style={styles.helpLabel}>
          Earnings index is an estimate
        </Text>
      </Touchable>
      <DropdownMenu label="Sort by" options={SORT_OPTIONS} value={value} onChange={onChange} />
      <Dialog
        isVisible={isHelpVisible}
        title="How games are ranked"
        onDismiss={closeHelp}
        actions={[{ label: 'Got it', onPress: closeHelp }]}
      >
        {Object.values(GAME_SORTS).map(({ label, description }) => (
          <Column key={label}>
            <Text variant="subheading" color={colors.warning}>
              {label}
            </Text>
            <Text color={colors.textMuted}>{description}</Text>
          </Column>
        ))}
      </Dialog>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.md },
  stackedBar: { flexDirection: 'column', alignItems: 'flex-end', gap: 0 },
  helpButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  helpLabel: { flexShrink: 1 },
});
