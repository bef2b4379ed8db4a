import { useRouter } from 'expo-router';
import Bird from 'lucide-react-native/icons/bird';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TextButton } from '@/components/text-button';
import { colors, radii, spacing } from '@/theme/tokens';

import { RadarChart } from './radar-chart';
import { ScoreExplanations } from './score-explanations';
import type { ProfileScores } from './scores';

interface ProfileCardProps {
  profile: ProfileScores;
  /** Receives the part of the card that is shared as an image. */
  chartRef: Ref<View>;
}

export function ProfileCard({ profile, chartRef }: ProfileCardProps) {
  const router = useRouter();
  const [isExplained, setIsExplained] = useState(false);

  return (
    <Card style={styles.card}>
      <View ref={chartRef} collapsable={false} style={styles.chart}>
        <RadarChart profile={profile} />
        {/* Names the app in the shared image. */}
        <Column aria-hidden style={styles.wordmark}>
          <Icon icon={Bird} size={14} color={colors.textMuted} />
          <Text variant="small" maxFontSizeMultiplier={1}>
            Lobbylark
          </Text>
        </Column>
      </View>
      <Row isSpaceBetween isWrapping style={styles.actions}>
        <TextButton
          label={isExplained ? 'Hide details' : 'Explain my scores'}
          icon={isExplained ? ChevronUp : ChevronDown}
          onPress={() => setIsExplained(!isExplained)}
        />
        <TextButton label="Retake quiz" icon={RotateCcw} onPress={() => router.push('/quiz')} />
      </Row>
      {isExplained && (
        <View style={styles.explanations}>
          <ScoreExplanations profile={profile} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  chart: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  wordmark: { position: 'absolute', top: spacing.md, left: spacing.md, alignItems: 'center' },
  actions: {
    rowGap: 0,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  explanations: { padding: spacing.lg, paddingTop: 0 },
});
