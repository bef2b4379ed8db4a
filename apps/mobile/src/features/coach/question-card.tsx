import { StyleSheet, useWindowDimensions } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { spacing } from '@/theme/tokens';

import type { QuizQuestion } from './quiz-questions';

/** On a shorter screen the card shrinks, so that the answers stay visible under it. */
const MIN_TALL_SCREEN_HEIGHT = 700;

export function QuestionCard({ question }: { question: QuizQuestion }) {
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;

  return (
    <Card style={[styles.card, isTallScreen && styles.tallCard]}>
      <ArtToken icon={question.icon} color={question.color} size={isTallScreen ? 112 : 72} />
      <Text
        role="heading"
        aria-live="polite"
        variant={isTallScreen ? 'figure' : 'heading'}
        align="center"
      >
        {question.statement}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A minimum height keeps the answers in one position from question to question.
  card: { minHeight: 196, alignItems: 'center', justifyContent: 'center' },
  tallCard: {
    minHeight: 280,
    marginTop: spacing.xl,
    marginBottom: spacing.md,
    padding: spacing.xl,
  },
});
