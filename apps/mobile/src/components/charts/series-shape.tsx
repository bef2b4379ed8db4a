import { area, curveMonotoneX } from 'd3-shape';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgId } from '../use-svg-id';
import type { Scales } from './scales';
import { findIsolatedSamples, isSample, type ChartPoint } from './series';

interface SeriesShapeProps {
  points: readonly ChartPoint[];
  scales: Scales;
  height: number;
  color: string;
}

/** The line, its fading fill and its isolated dots, for use inside an `Svg`. */
export function SeriesShape({ points, scales, height, color }: SeriesShapeProps) {
  const gradientId = useSvgId();
  const shape = area<ChartPoint>()
    .defined(isSample)
    .x((point) => scales.x(point.time))
    .y0(height)
    .y1((point) => scales.y(point.value ?? 0))
    .curve(curveMonotoneX);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.34} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={shape(points) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={shape.lineY1()(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {findIsolatedSamples(points).map((sample) => (
        <Circle
          key={sample.time}
          cx={scales.x(sample.time)}
          cy={scales.y(sample.value)}
          r={3}
          fill={color}
        />
      ))}
    </>
  );
}
