import { ArtToken } from '@/components/art-token';
import { ProgressBar } from '@/components/progress-bar';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';

import { DIMENSION_DETAILS } from './dimension-details';
import {
  BEHAVIOUR_DAY_COUNT,
  DIMENSIONS,
  MAX_SCORE,
  type Dimension,
  type ProfileScores,
} from './scores';

function ScoreExplanation({
  dimension,
  profile,
}: {
  dimension: Dimension;
  profile: ProfileScores;
}) {
  const { label, color, icon, hint } = DIMENSION_DETAILS[dimension];
  const score = profile.scores[dimension];
  const quizScore = Math.round(profile.quizScores[dimension]);
  const behaviourScore = Math.round(profile.behaviourScores[dimension]);

  return (
    <Row gap="md">
      <ArtToken icon={icon} color={color} />
      <Column isFlexible gap="xs">
        <Row isSpaceBetween isWrapping gap="xs">
          <Text variant="bodyStrong" color={color}>{`${label} ${score}`}</Text>
          <Text variant="small">{`Quiz ${quizScore} · Activity ${behaviourScore}`}</Text>
        </Row>
        <ProgressBar
          progress={score / MAX_SCORE}
          label={`${label} score`}
          color={color}
          height={6}
        />
        <Text variant="caption">{hint}</Text>
      </Column>
    </Row>
  );
}

export function ScoreExplanations({ profile }: { profile: ProfileScores }) {
  return (
    <Column gap="lg">
      <Text>
        {`Each score is half your quiz answers and half your activity in the last ${BEHAVIOUR_DAY_COUNT} days.`}
      </Text>
      {DIMENSIONS.map((dimension) => (
        <ScoreExplanation key={dimension} dimension={dimension} profile={profile} />
      ))}
    </Column>
  );
}
