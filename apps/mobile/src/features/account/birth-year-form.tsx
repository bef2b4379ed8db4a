// The age question, shared by sign-in and ad consent. It hints at no minimum age.
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import { WholeNumberField } from '@/components/forms/text-field';
import { useNow } from '@/services/use-time';

import { calculateAgeBand, useSaveAgeBand, type AgeBand } from './age-band';
import { createBirthYearFormSchema } from './form-schemas';

export const AGE_QUESTION = 'What year were you born?';

export function useBirthYearForm() {
  const now = useNow();
  const saveBand = useSaveAgeBand();
  const form = useForm({
    resolver: zodResolver(createBirthYearFormSchema(now.getFullYear())),
    defaultValues: { birthYear: '' },
  });

  async function saveAnswer({ birthYear }: { birthYear: number }): Promise<AgeBand> {
    const band = calculateAgeBand(birthYear, now);
    await saveBand.mutateAsync(band);
    return band;
  }

  return { form, saveAnswer };
}

interface BirthYearFieldProps {
  control: Control<{ birthYear: string }, unknown, { birthYear: number }>;
}

export function BirthYearField({ control }: BirthYearFieldProps) {
  return (
    <WholeNumberField
      control={control}
      name="birthYear"
      label="Birth year"
      placeholder="YYYY"
      hint="We keep only your age group, and only on this phone."
    />
  );
}
