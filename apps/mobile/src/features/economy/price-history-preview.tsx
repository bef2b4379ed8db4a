import type { ItemSummary } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Sparkline } from '@/components/charts/sparkline';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TrendLabel } from '@/components/trend-label';
import { formatPrice } from '@/features/items/item-text';
import { canDrawLine } from '@/lib/samples';
import { colors } from '@/theme/tokens';

/** Draws the daily prices of a list row, for an item whose detail is not cached and cannot load. */
export function PriceHistoryPreview({ item }: { item: ItemSummary }) {
  const prices = item.spark.filter((price) => price !== null);

  return (
    <Card>
      <Row isSpaceBetween isWrapping>
        <Text role="heading" variant="subheading">
          Price history
        </Text>
        {item.changePct !== null && <TrendLabel changePct={item.changePct} />}
      </Row>
      {canDrawLine(item.spark) && (
        <>
          <Sparkline
            label="Daily price"
            values={item.spark}
            color={colors.warning}
            formatValue={formatPrice}
            height={88}
          />
          <Text variant="label">
            {item.spark.length} days · Low {formatPrice(Math.min(...prices))} · High{' '}
            {formatPrice(Math.max(...prices))}
          </Text>
        </>
      )}
      <Text variant="caption">The full chart needs to load once. Then it works offline too.</Text>
    </Card>
  );
}
