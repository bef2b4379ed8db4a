import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Polygon, type StrokeProps } from 'react-native-svg';

import type { DnaScores } from '@/api/generated/types.gen';
import { useMeasuredWidth } from '@/components/charts/use-measured-width';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { colors, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import { DIMENSION_DETAILS } from './dimension-details';
import { DIMENSIONS, MAX_SCORE, type Dimension, type ProfileScores } from './scores';

const MAX_PLOT_SIZE = 168;
/** The width of "Creative" and its gap; the score wraps under it on a narrow screen. */
const MIN_SIDE_LABEL_WIDTH = 64;
/** In plot units, where 1 is one score point. The margin leaves room for a dot at 100. */
const PLOT_RADIUS = MAX_SCORE + 7;
const GRID_SCORES = [25, 50, 75, 100];

const SCORE_STROKE = { stroke: colors.secondary, strokeWidth: 3 };
const QUIZ_STROKE = { stroke: colors.text, strokeWidth: 2, strokeDasharray: '6 5' };

const DIRECTIONS: Record<Dimension, { x: number; y: number }> = {
  grinding: { x: 0, y: -1 },
  trading: { x: 1, y: 0 },
  social: { x: 0, y: 1 },
  creative: { x: -1, y: 0 },
};

function getPoint(dimension: Dimension, score: number) {
  const { x, y } = DIRECTIONS[dimension];
  return { x: PLOT_RADIUS + x * score, y: PLOT_RADIUS + y * score };
}

function formatPolygon(getScore: (dimension: Dimension) => number): string {
  return DIMENSIONS.map((dimension) => getPoint(dimension, getScore(dimension)))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

function describeScores(scores: DnaScores): string {
  return DIMENSIONS.map(
    (dimension) => `${DIMENSION_DETAILS[dimension].label} ${Math.round(scores[dimension])}`,
  ).join(', ');
}

function RadarPlot({ profile, size }: { profile: ProfileScores; size: number }) {
  const { scores, quizScores } = profile;

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${PLOT_RADIUS * 2} ${PLOT_RADIUS * 2}`}>
      {GRID_SCORES.map((score) => (
        <Polygon
          key={score}
          points={formatPolygon(() => score)}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
        />
      ))}
      <Polygon
        points={formatPolygon((dimension) => quizScores[dimension])}
        fill="none"
        strokeLinejoin="round"
        {...QUIZ_STROKE}
      />
      <Polygon
        points={formatPolygon((dimension) => scores[dimension])}
        fill={colors.secondary}
        fillOpacity={0.35}
        strokeLinejoin="round"
        {...SCORE_STROKE}
      />
      {DIMENSIONS.map((dimension) => {
        const { x, y } = getPoint(dimension, scores[dimension]);
        return (
          <Circle key={dimension} cx={x} cy={y} r={5.5} fill={DIMENSION_DETAILS[dimension].color} />
        );
      })}
    </Svg>
  );
}

function AxisLabel({ dimension, scores }: { dimension: Dimension; scores: DnaScores }) {
  const { label, color } = DIMENSION_DETAILS[dimension];
  const isOnSide = DIRECTIONS[dimension].x !== 0;

  return (
    <Text
      variant="label"
      color={colors.textMuted}
      align="center"
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={isOnSide && styles.sideLabel}
    >
      {label}{' '}
      <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {scores[dimension]}
      </Text>
    </Text>
  );
}

function LegendEntry({ label, stroke }: { label: string; stroke: StrokeProps }) {
  return (
    <Row gap="xs">
      <Svg width={17} height={4}>
        <Line x1={0} y1={2} x2={17} y2={2} {...stroke} />
      </Svg>
      <Text variant="small">{label}</Text>
    </Row>
  );
}

/** Draws the scores as a filled shape, and the quiz alone as a dashed outline. */
export function RadarChart({ profile }: { profile: ProfileScores }) {
  const { scores, quizScores } = profile;
  const { width, onLayout } = useMeasuredWidth();
  const labelScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const availableWidth = width - 2 * MIN_SIDE_LABEL_WIDTH * labelScale;
  const size = width === 0 ? MAX_PLOT_SIZE : Math.min(MAX_PLOT_SIZE, availableWidth);
  const summary = `Your scores out of ${MAX_SCORE}: ${describeScores(scores)}. From the quiz alone: ${describeScores(quizScores)}.`;

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout} style={styles.chart}>
      <AxisLabel dimension="grinding" scores={scores} />
      <Row gap="xs">
        <AxisLabel dimension="creative" scores={scores} />
        <RadarPlot profile={profile} size={size} />
        <AxisLabel dimension="trading" scores={scores} />
      </Row>
      <AxisLabel dimension="social" scores={scores} />
      <Row gap="lg" isWrapping style={styles.legend}>
        <LegendEntry label="Quiz and activity" stroke={SCORE_STROKE} />
        <LegendEntry label="Quiz only" stroke={QUIZ_STROKE} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 2 },
  sideLabel: { flex: 1 },
  legend: { justifyContent: 'center', rowGap: 0, marginTop: spacing.xs },
});
