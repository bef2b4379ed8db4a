import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/forms/field-frame';
import type { useSubmit } from '@/components/forms/use-submit';
import type { IconSource } from '@/components/icon';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { colors, spacing } from '@/theme/tokens';

interface StepCardProps {
  title: string;
  message?: string;
  submission: ReturnType<typeof useSubmit>;
  submitLabel: string;
  submitIcon?: IconSource;
  /** Links below the submit button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of sign-in: a heading, its field and a submit button. */
export function StepCard(props: StepCardProps) {
  const { submit, isSubmitting, formError } = props.submission;

  return (
    <Card style={styles.card}>
      <Column>
        <Text role="heading" variant="heading">
          {props.title}
        </Text>
        {props.message !== undefined && <Text color={colors.textMuted}>{props.message}</Text>}
      </Column>
      {props.children}
      {formError !== undefined && <FieldError message={formError} />}
      <Button
        label={props.submitLabel}
        icon={props.submitIcon}
        onPress={submit}
        isBusy={isSubmitting}
      />
      {props.footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
