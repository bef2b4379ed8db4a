import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';

import { ArtToken } from '@/components/art-token';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { spacing } from '@/theme/tokens';

import type { QuizQuestion } from './quiz-questions';

/** On a shorter screen, or with large text, the card shrinks, so that the answers stay visible under it. */
const MIN_TALL_SCREEN_HEIGHT = 700;

export function QuestionCard({ question }: { question: QuizQuestion }) {
  const isLargeText = useIsLargeText();
  const isTallCard = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT && !isLargeText;

  // A screen reader's focus stays on Next, and iOS has no live regions.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(question.statement);
  }, [question]);

  return (
    <Card style={[styles.card, isTallCard && styles.tallCard]}>
      <ArtToken icon={question.icon} color={question.color} size={isTallCard ? 112 : 72} />
      <Text role="heading" variant={isTallCard ? 'figure' : 'heading'} align="center">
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
