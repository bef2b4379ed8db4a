import Target from 'lucide-react-native/icons/target';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import type { PriceAlert } from '@/db/schema/alerts';
import { openItem } from '@/features/items/item-links';
import { describeInflation, INFLATION_TITLE } from '@/features/items/item-text';
import { ItemThumbnail } from '@/features/items/item-thumbnail';
import { formatAge } from '@/lib/dates';
import { useNow } from '@/services/use-time';
import { colors, radii, spacing } from '@/theme/tokens';

import { describeAlertEvent, describeAlertPrices } from './alert-text';

/** Opens the item, which marks its alerts as read. */
export function AlertRow({ alert }: { alert: PriceAlert }) {
  const age = formatAge(alert.createdAt, useNow());
  const event = describeAlertEvent(alert);
  const prices = describeAlertPrices(alert);
  const warning = alert.inflationWarning && describeInflation(alert.inflationWarning);
  const isSpike = alert.kind === 'spike';
  const color = isSpike ? colors.success : colors.info;
  const labelParts = [
    !alert.read && 'New alert',
    alert.itemName,
    event,
    prices,
    age,
    warning && `${INFLATION_TITLE}. ${warning}`,
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      borderColor={alert.read ? colors.border : colors.primary}
      onPress={() => openItem(alert.itemId)}
    >
      <Row gap="md">
        <ItemThumbnail itemId={alert.itemId} />
        <Column isFlexible>
          <Row>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.flexible}>
              {alert.itemName}
            </Text>
            {!alert.read && <Chip label="New" color={colors.primary} />}
          </Row>
          <Row gap="xs">
            <Icon icon={isSpike ? TrendingUp : Target} size={14} color={color} />
            <Text variant="label" color={color} style={styles.flexible}>
              {event}
            </Text>
          </Row>
          <Text variant="caption">{prices}</Text>
          <Text variant="small">{age}</Text>
        </Column>
      </Row>
      {warning !== null && (
        <Row style={styles.warning}>
          <Icon icon={TriangleAlert} size={18} color={colors.warning} />
          <Column isFlexible>
            <Text variant="label" color={colors.warning}>
              {INFLATION_TITLE}
            </Text>
            <Text variant="small">{warning}</Text>
          </Column>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  warning: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceRaised,
  },
});
