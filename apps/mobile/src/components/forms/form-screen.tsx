import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { Button, type ButtonTone } from '../button';
import { Screen } from '../screen';
import { FieldError } from './field-frame';
import { LeaveGuard } from './leave-guard';
import { useSubmit, type SubmitProps } from './use-submit';

interface FormScreenProps<Input extends FieldValues, Output> extends SubmitProps<Input, Output> {
  header: ReactNode;
  submitLabel: string;
  submitTone?: ButtonTone;
  children: ReactNode;
}

/** A screen with a submit button above the keyboard. It asks before unsaved changes are left; `onSubmit` may navigate freely. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  onSubmit,
  header,
  submitLabel,
  submitTone,
  children,
}: FormScreenProps<Input, Output>) {
  const { submit, isSubmitting, formError } = useSubmit({ form, onSubmit });
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });

  return (
    <>
      <Screen
        header={header}
        bottomBar={
          <>
            {formError !== undefined && <FieldError message={formError} />}
            <Button label={submitLabel} tone={submitTone} onPress={submit} isBusy={isSubmitting} />
          </>
        }
      >
        {children}
      </Screen>
      <LeaveGuard isActive={isDirty && !isSubmitting && !isSubmitSuccessful} />
    </>
  );
}
