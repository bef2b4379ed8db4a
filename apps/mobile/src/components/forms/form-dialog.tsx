import type { FieldValues } from 'react-hook-form';

import { Dialog, type DialogProps } from '../dialog';
import { FieldError } from './field-frame';
import { useSubmit, type SubmitProps } from './use-submit';

interface FormDialogProps<Input extends FieldValues, Output>
  extends SubmitProps<Input, Output>, Omit<DialogProps, 'isVisible' | 'actions'> {
  submitLabel?: string;
  cancelLabel?: string;
}

/** A dialog for one or two fields. It is visible while mounted, so each opening starts a new form. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>) {
  const { submit, isSubmitting, formError } = useSubmit({ form, onSubmit });

  return (
    <Dialog
      {...dialogProps}
      isVisible
      actions={[
        { label: cancelLabel, tone: 'neutral', onPress: dialogProps.onDismiss },
        { label: submitLabel, onPress: submit, isBusy: isSubmitting },
      ]}
    >
      {children}
      {formError !== undefined && <FieldError message={formError} />}
    </Dialog>
  );
}
