import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ItemSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Sparkline } from '@/components/charts/sparkline';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { getTrendColor, TrendLabel } from '@/components/trend-label';
import { useIsLargeText } from '@/components/use-is-large-text';
import { formatChange } from '@/lib/format';
import { canDrawLine } from '@/lib/samples';
import { colors, spacing } from '@/theme/tokens';

import { openItem } from './item-links';
import {
  describeStock,
  formatPrice,
  INFLATION_TITLE,
  PRICE_TYPE_LABELS,
  SHORT_PRICE_TYPE_LABELS,
} from './item-text';
import { ItemThumbnail } from './item-thumbnail';

const MIN_SPARKLINE_SCREEN_WIDTH = 375;

interface ItemRowProps {
  item: ItemSummary;
  /** Replaces the stock and the sparkline. */
  description?: string;
}

export const ItemRow = memo(function ItemRow({ item, description }: ItemRowProps) {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const caption = description ?? describeStock(item) ?? `By ${item.creatorName}`;
  const hasSparkline =
    description === undefined &&
    canDrawLine(item.spark) &&
    !isLargeText &&
    width >= MIN_SPARKLINE_SCREEN_WIDTH;

  return (
    <Card
      layout="row"
      aria-label={describeRow(item, caption)}
      onPress={() => openItem(item.itemId)}
      style={styles.card}
    >
      <ItemThumbnail itemId={item.itemId} size={48} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? 3 : 2}>
          {item.name}
        </Text>
        <Text variant="small">{caption}</Text>
        {isLargeText && (
          <Row isWrapping style={styles.inlineFigures}>
            <PriceFigures item={item} />
          </Row>
        )}
      </Column>
      {hasSparkline && (
        <Sparkline
          values={item.spark}
          color={getTrendColor(item.changePct)}
          width={44}
          height={28}
        />
      )}
      {!isLargeText && (
        <Column style={styles.figures}>
          <PriceFigures item={item} />
        </Column>
      )}
    </Card>
  );
});

function PriceFigures({ item }: { item: ItemSummary }) {
  return (
    <>
      {item.priceType && <Text variant="small">{SHORT_PRICE_TYPE_LABELS[item.priceType]}</Text>}
      <Row gap="xs">
        {item.inflationWarning && <Icon icon={TriangleAlert} size={14} color={colors.warning} />}
        <Text variant="subheading" color={item.price === null ? colors.textMuted : colors.text}>
          {formatPrice(item.price)}
        </Text>
      </Row>
      {item.changePct !== null && <TrendLabel changePct={item.changePct} />}
    </>
  );
}

function describeRow(item: ItemSummary, caption: string): string {
  const price = formatPrice(item.price);
  return [
    item.name,
    item.priceType ? `${PRICE_TYPE_LABELS[item.priceType]} ${price}` : price,
    item.changePct !== null && formatChange(item.changePct),
    caption,
    item.inflationWarning && INFLATION_TITLE,
  ]
    .filter(Boolean)
    .join(', ');
}

const styles = StyleSheet.create({
  card: { minHeight: 76, gap: spacing.sm + 2, paddingHorizontal: spacing.md, paddingVertical: 6 },
  inlineFigures: { rowGap: 0 },
  figures: { minWidth: 64, alignItems: 'flex-end' },
});
