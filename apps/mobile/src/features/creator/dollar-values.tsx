import Banknote from 'lucide-react-native/icons/banknote';

import { ListRow, RowGroup } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { colors } from '@/theme/tokens';

import { formatDollarValue } from './balance';

export function DollarValues({ balance }: { balance: number }) {
  const { devexRates } = useOperatorConfig().creator;

  return (
    <>
      <SectionHeading title="What it’s worth" icon={Banknote} />
      <RowGroup>
        {devexRates.map(({ id, label, description, usdPerRobux }) => (
          <ListRow
            key={id}
            title={`${label} · $${usdPerRobux}`}
            description={description}
            trailing={
              <Text variant="subheading" color={colors.success}>
                {formatDollarValue(balance, usdPerRobux)}
              </Text>
            }
          />
        ))}
      </RowGroup>
      <Text variant="caption" align="center">
        Your whole balance at each DevEx rate, before tax. Roblox decides which rate applies.
      </Text>
    </>
  );
}
