import Banknote from 'lucide-react-native/icons/banknote';

import { Card } from '@/components/card';
import { SectionHeading } from '@/components/section-heading';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { colors } from '@/theme/tokens';

import { formatDollarValue } from './balance';

export function DollarValues({ balance }: { balance: number }) {
  const { devexRates } = useOperatorConfig().creator;

  return (
    <>
      <SectionHeading title="What it’s worth" icon={Banknote} />
      <Card>
        {devexRates.map(({ id, label, description, usdPerRobux }) => (
          <Column key={id} accessible>
            <Row isSpaceBetween isWrapping>
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="subheading" color={colors.success}>
                {formatDollarValue(balance, usdPerRobux)}
              </Text>
            </Row>
            <Text variant="caption">{`$${usdPerRobux} a Robux. ${description}`}</Text>
          </Column>
        ))}
      </Card>
      <Text variant="caption" align="center">
        Your whole balance at each DevEx rate, before tax. Roblox decides which rate applies.
      </Text>
    </>
  );
}
