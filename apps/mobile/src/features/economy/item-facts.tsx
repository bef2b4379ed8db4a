import type { ItemSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Row } from '@/components/stack';
import { StatTiles } from '@/components/stat-tiles';
import { Text } from '@/components/text';
import { getTrendColor } from '@/components/trend-label';
import { describeStock, formatPrice, SHORT_PRICE_TYPE_LABELS } from '@/features/items/item-text';
import { formatChange, formatInteger } from '@/lib/format';
import { colors } from '@/theme/tokens';

const UNKNOWN_FIGURE = '–';

function formatKnown(value: number | null, formatValue: (value: number) => string): string {
  return value === null ? UNKNOWN_FIGURE : formatValue(value);
}

interface ItemTilesProps {
  item: ItemSummary;
  yesterdaySaleCount: number | null;
}

export function ItemTiles({ item, yesterdaySaleCount }: ItemTilesProps) {
  const priceStat = {
    label: item.priceType ? SHORT_PRICE_TYPE_LABELS[item.priceType] : 'Price now',
    value: formatPrice(item.price),
    color: colors.warning,
  };
  // Roblox publishes sales only for limiteds.
  const otherStats = item.isLimited
    ? [
        {
          label: 'Recent average',
          value: formatKnown(item.recentAveragePrice, formatPrice),
          color: colors.info,
        },
        {
          label: 'Sold yesterday',
          value: formatKnown(yesterdaySaleCount, formatInteger),
          color: colors.secondary,
        },
      ]
    : [
        {
          label: 'Since yesterday',
          value: formatKnown(item.changePct, formatChange),
          color: getTrendColor(item.changePct),
        },
      ];

  return <StatTiles stats={[priceStat, ...otherStats]} />;
}

export function RarityCard({ item }: { item: ItemSummary }) {
  const { remaining, total, isLimited, creatorName } = item;
  const stock = describeStock(item) ?? (isLimited ? 'Limited copies' : 'Unlimited copies');

  return (
    <Card>
      <Row isSpaceBetween isWrapping>
        <Text role="heading" variant="subheading">
          Rarity
        </Text>
        <Text variant="caption">{stock}</Text>
      </Row>
      {remaining !== null && remaining > 0 && total !== null && (
        <ProgressBar progress={remaining / total} label="Copies left" color={colors.highlight} />
      )}
      <Text variant="caption">Made by {creatorName}</Text>
    </Card>
  );
}
