import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/tokens';

import { Icon } from '../icon';
import { Column, Row } from '../stack';
import { Text } from '../text';

/** The props shared by every react-hook-form field. */
export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <Column style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <Row accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={16} color={colors.error} />
      <Text variant="caption" color={colors.error} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { alignItems: 'flex-start', gap: 6 },
  message: { flex: 1 },
});
