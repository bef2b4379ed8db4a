import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StyleSheet } from 'react-native';

import { formatChange } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

/** `formatChange` rounds a smaller percentage to 0.0. */
const MIN_VISIBLE_CHANGE_PCT = 0.05;

const TRENDS = {
  up: { icon: TrendingUp, color: colors.success },
  down: { icon: TrendingDown, color: colors.error },
  flat: { icon: MoveRight, color: colors.textMuted },
};

function getTrend(changePct: number | null) {
  if (changePct === null || Math.abs(changePct) < MIN_VISIBLE_CHANGE_PCT) {
    return TRENDS.flat;
  }
  return changePct > 0 ? TRENDS.up : TRENDS.down;
}

export function getTrendColor(changePct: number | null): string {
  return getTrend(changePct).color;
}

interface TrendLabelProps {
  changePct: number | null;
  /** Shown when `changePct` is null. */
  unknownLabel?: string;
}

export function TrendLabel({ changePct, unknownLabel = 'No trend yet' }: TrendLabelProps) {
  if (changePct === null) {
    return <Text variant="small">{unknownLabel}</Text>;
  }
  const { icon, color } = getTrend(changePct);

  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {formatChange(changePct)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 12 },
});
