import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { ChartAxes } from './chart-axes';
import { getTimeTicks, getValueTicks, type PlotSize, type Scales } from './scales';
import { downsamplePoints, type ChartPoint } from './series';
import { SeriesShape } from './series-shape';

const BUCKET_COUNT = 120;
const MIN_TIME_TICK_SPACING = 56;
/** Half a label's width: a tick nearer to the left edge would overflow the card. */
const MIN_TIME_TICK_POSITION = 12;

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
  const maxTickCount = Math.max(2, Math.floor(size.width / MIN_TIME_TICK_SPACING));
  const xTicks = getTimeTicks(scales.x, maxTickCount, formatAxisTime).filter(
    (tick) => tick.position >= MIN_TIME_TICK_POSITION,
  );

  return (
    <>
      <ChartAxes size={size} xTicks={xTicks} yTicks={getValueTicks(scales.y, formatAxisValue)} />
      <View style={StyleSheet.absoluteFill}>
        <Svg {...size}>
          <SeriesShape
            points={downsamplePoints(points, BUCKET_COUNT)}
            scales={scales}
            height={size.height}
            color={color}
          />
          {markerTimes.map((time) => (
            <Path
              key={time}
              d={`M${String(scales.x(time))},${String(size.height - 9)} l5,9 h-10 Z`}
              fill={colors.highlight}
            />
          ))}
        </Svg>
      </View>
    </>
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
