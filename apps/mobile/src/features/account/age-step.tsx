import { useSubmit } from '@/components/forms/use-submit';

import { AGE_QUESTION, BirthYearField, useBirthYearForm } from './birth-year-form';
import { StepCard } from './step-card';

export function AgeStep() {
  const { form, saveAnswer } = useBirthYearForm();
  const submission = useSubmit({ form, onSubmit: saveAnswer });

  return (
    <StepCard title={AGE_QUESTION} submission={submission} submitLabel="Continue">
      <BirthYearField control={form.control} />
    </StepCard>
  );
}
