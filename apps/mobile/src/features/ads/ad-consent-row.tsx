import megaphone from '@iconify-icons/game-icons/megaphone';
import { useState } from 'react';

import { FormDialog } from '@/components/forms/form-dialog';
import { SwitchRow } from '@/components/list-row';
import { useSaveSettings } from '@/db/settings';
import { useAgeBand } from '@/features/account/age-band';
import { AGE_QUESTION, BirthYearField, useBirthYearForm } from '@/features/account/birth-year-form';
import { colors } from '@/theme/tokens';

import { useHasAdConsent } from './ad-queries';

export function AdConsentRow() {
  const hasConsent = useHasAdConsent();
  const ageBand = useAgeBand();
  const saveSettings = useSaveSettings();
  const [isAskingAge, setIsAskingAge] = useState(false);
  const isUnder13 = ageBand === 'under_13';

  function changeConsent(adConsent: boolean): void {
    if (adConsent && ageBand === null) setIsAskingAge(true);
    else saveSettings.mutate({ adConsent });
  }

  return (
    <>
      <SwitchRow
        title="Ads that fit my games"
        description={
          isUnder13
            ? 'Not available for your age group. Ads know nothing about you.'
            : 'Shares your most played genre, and nothing else.'
        }
        icon={megaphone}
        color={colors.primary}
        value={hasConsent ?? false}
        isDisabled={hasConsent === undefined || isUnder13}
        onChange={changeConsent}
      />
      {isAskingAge && <AgeDialog onClose={() => setIsAskingAge(false)} />}
    </>
  );
}

function AgeDialog({ onClose }: { onClose: () => void }) {
  const { form, saveAnswer } = useBirthYearForm();
  const saveSettings = useSaveSettings();

  return (
    <FormDialog
      form={form}
      title={AGE_QUESTION}
      submitLabel="Continue"
      onDismiss={onClose}
      onSubmit={async (values) => {
        const ageBand = await saveAnswer(values);
        if (ageBand === '13_or_over') await saveSettings.mutateAsync({ adConsent: true });
        onClose();
      }}
    >
      <BirthYearField control={form.control} />
    </FormDialog>
  );
}
