import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { playErrorHaptic } from '../haptics';

/** A local save can finish between the two presses of a double tap, so the lock outlasts it. */
const DOUBLE_TAP_WINDOW_MS = 500;
const FAILURE_MESSAGE = 'That didn’t go through. Everything you typed is still here, so try again.';

/** The props shared by the form containers. */
export interface SubmitProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Receives the parsed values. If it rejects, the form keeps its input and shows a general error. */
  onSubmit: (values: Output) => Promise<unknown>;
}

/** Validates and submits `form` once per press, ignoring the second press of a double tap. */
export function useSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
}: SubmitProps<Input, Output>) {
  const isLockedRef = useRef(false);
  const { isSubmitting, errors } = useFormState({ control: form.control });

  const unlock = () => {
    isLockedRef.current = false;
  };

  const handleFailure = () => {
    playErrorHaptic();
    unlock();
  };

  const submitValues = async (values: Output) => {
    try {
      await onSubmit(values);
      setTimeout(unlock, DOUBLE_TAP_WINDOW_MS);
    } catch {
      form.setError('root', { message: FAILURE_MESSAGE });
      handleFailure();
    }
  };

  const submit = () => {
    if (!isLockedRef.current) {
      isLockedRef.current = true;
      void form.handleSubmit(submitValues, handleFailure)();
    }
  };

  return { submit, isSubmitting, formError: errors.root?.message };
}
