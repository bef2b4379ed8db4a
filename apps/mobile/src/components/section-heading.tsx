import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Icon, type IconSource } from './icon';
import { Row } from './stack';
import { Text } from './text';
import { TextButton, type TextButtonProps } from './text-button';

interface SectionHeadingProps {
  title: string;
  icon?: IconSource;
  action?: TextButtonProps;
  /** Non-interactive content at the end of the line, in place of `action`. */
  trailing?: ReactNode;
}

export function SectionHeading({ title, icon, action, trailing }: SectionHeadingProps) {
  return (
    <Row isSpaceBetween isWrapping style={styles.heading}>
      <Row style={styles.shrinking}>
        {icon && <Icon icon={icon} color={colors.primary} />}
        <Text role="heading" variant="heading" style={styles.shrinking}>
          {title}
        </Text>
      </Row>
      {action && <TextButton {...action} />}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    rowGap: 0,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
  shrinking: { flexShrink: 1 },
});
