import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { Row } from '../stack';
import { Text } from '../text';
import { ChartAxes } from './chart-axes';
import { getTimeTicks, getValueTicks, type PlotSize, type Scales } from './scales';
import { downsamplePoints, type ChartPoint } from './series';
import { SeriesShape } from './series-shape';

const BUCKET_COUNT = 120;

interface LinePlotProps {
  points: readonly ChartPoint[];
  scales: Scales;
  size: PlotSize;
  color: string;
  markerTimes: readonly number[];
  formatAxisValue: (value: number) => string;
  formatAxisTime?: (time: number) => string;
}

/** The part of a line chart that stays the same while the user scrubs. */
export function LinePlot({
  points,
  scales,
  size,
  color,
  markerTimes,
  formatAxisValue,
  formatAxisTime,
}: LinePlotProps) {
  return (
    <>
      <ChartAxes
        size={size}
        xTicks={getTimeTicks(scales.x, formatAxisTime)}
        yTicks={getValueTicks(scales.y, formatAxisValue)}
      />
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size}>
          <SeriesShape
            points={downsamplePoints(points, BUCKET_COUNT)}
            scales={scales}
            height={size.height}
            color={color}
          />
          {markerTimes.map((time) => (
            <MarkerShape key={time} x={scales.x(time)} bottom={size.height} />
          ))}
        </Svg>
      </View>
    </>
  );
}

function MarkerShape({ x, bottom }: { x: number; bottom: number }) {
  return <Path d={`M${x},${bottom - 9} l5,9 h-10 Z`} fill={colors.highlight} />;
}

export function MarkerLegend({ label }: { label: string }) {
  return (
    <Row gap="xs">
      <Svg aria-hidden width={12} height={10}>
        <MarkerShape x={6} bottom={10} />
      </Svg>
      <Text variant="small">{label}</Text>
    </Row>
  );
}

interface LineCursorProps extends Pick<LinePlotProps, 'scales' | 'size' | 'color'> {
  point: ChartPoint;
}

export function LineCursor({ point, scales, size, color }: LineCursorProps) {
  const x = scales.x(point.time);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <Line
          x1={x}
          x2={x}
          y1={0}
          y2={size.height}
          stroke={colors.textMuted}
          strokeDasharray="3 4"
        />
        {point.value !== null && (
          <Circle
            cx={x}
            cy={scales.y(point.value)}
            r={5}
            fill={color}
            stroke={colors.white}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
}
