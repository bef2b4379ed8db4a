import { StyleSheet } from 'react-native';

import { colors } from '@/theme/tokens';

import { Column } from './stack';
import { Text } from './text';

interface CenteredMessageProps {
  title: string;
  message?: string;
  titleVariant?: 'heading' | 'figure';
}

export function CenteredMessage({
  title,
  message,
  titleVariant = 'heading',
}: CenteredMessageProps) {
  return (
    <Column gap="xs" style={styles.block}>
      <Text role="heading" variant={titleVariant} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.textMuted} align="center">
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { width: '100%', maxWidth: 304, alignSelf: 'center' },
});
