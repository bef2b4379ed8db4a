import owl from '@iconify-icons/game-icons/owl';
import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { QUESTION_COUNT } from '@/db/schema/coach';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { DIMENSION_DETAILS } from './dimension-details';

export function QuizInvitation() {
  const router = useRouter();

  return (
    <EmptyState
      icon={owl}
      title="What kind of player are you?"
      message={`Answer ${QUESTION_COUNT} quick questions to see your play style and get three game picks a day.`}
      action={{ label: 'Start the quiz', onPress: () => router.push('/quiz') }}
    >
      <Row isWrapping gap="md" style={styles.dimensions}>
        {Object.values(DIMENSION_DETAILS).map(({ label, color, icon }) => (
          <Column key={label} gap="xs" style={styles.dimension}>
            <ArtToken icon={icon} color={color} size={40} />
            <Text variant="small" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  dimensions: { justifyContent: 'center' },
  dimension: { alignItems: 'center' },
});
