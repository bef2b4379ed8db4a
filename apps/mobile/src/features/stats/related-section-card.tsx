import type { RelatedSection } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { colors } from '@/theme/tokens';

import { formatFigureValue } from './metric-format';

export function RelatedSectionCard({ section, color }: { section: RelatedSection; color: string }) {
  const isLargeText = useIsLargeText();
  const Figure = isLargeText ? Column : Row;

  return (
    <Card>
      <Text role="heading" variant="subheading">
        {section.title}
      </Text>
      {section.figures.map(({ label, value, unit }) => (
        <Figure
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatFigureValue(value, unit)}`}
        >
          <Column isFlexible={!isLargeText}>
            <Text color={colors.textMuted}>{label}</Text>
          </Column>
          <Text variant="subheading" color={color}>
            {formatFigureValue(value, unit)}
          </Text>
        </Figure>
      ))}
    </Card>
  );
}
