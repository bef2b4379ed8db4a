import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';

import { Icon } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import type { Transaction } from '@/db/database';
import { useLocalMutation, useLocalQuery } from '@/db/local-queries';
import { deleteRecord, saveRecord } from '@/db/records';
import { checklistTickTable } from '@/db/schema/creator';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { colors } from '@/theme/tokens';

function saveTick(
  transaction: Transaction,
  { id, isTicked }: { id: string; isTicked: boolean },
): Promise<void> {
  return isTicked
    ? saveRecord(transaction, checklistTickTable, { id })
    : deleteRecord(transaction, checklistTickTable, id);
}

export function CashOutChecklist() {
  const { cashOutSteps } = useOperatorConfig().creator;
  const { data: ticks = [] } = useLocalQuery({
    key: ['checklist-ticks'],
    tables: [checklistTickTable],
    read: (orm) => orm.select().from(checklistTickTable),
  });
  const ticking = useLocalMutation(saveTick);
  const steps = cashOutSteps.map((step) => ({
    ...step,
    isTicked: ticks.some(({ id }) => id === step.id),
  }));

  return (
    <>
      <SectionHeading
        title="Steps to cash out"
        icon={ListChecks}
        trailing={
          <Text variant="label" color={colors.secondary}>
            {steps.filter((step) => step.isTicked).length} of {steps.length}
          </Text>
        }
      />
      <RowGroup>
        {steps.map(({ id, title, description, isTicked }) => (
          <Touchable
            key={id}
            role="checkbox"
            aria-label={title}
            aria-checked={isTicked}
            accessibilityHint={description}
            onPress={() => ticking.mutate({ id, isTicked: !isTicked })}
          >
            <ListRow
              title={title}
              description={description}
              leading={
                <Icon
                  icon={isTicked ? CircleCheck : Circle}
                  size={24}
                  color={isTicked ? colors.success : colors.textMuted}
                />
              }
            />
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}
