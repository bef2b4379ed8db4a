export interface ChartPoint {
  /** Milliseconds since the epoch. A series is sorted by this field. */
  time: number;
  /** Null marks a missing sample. */
  value: number | null;
}

export interface Sample extends ChartPoint {
  value: number;
}

export function isSample(point: ChartPoint | undefined): point is Sample {
  return point !== undefined && point.value !== null;
}

/** Inserts a null point between neighbours that are more than `maxIntervalMs` apart. */
export function insertGaps(points: readonly ChartPoint[], maxIntervalMs: number): ChartPoint[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous && point.time - previous.time > maxIntervalMs
      ? [{ time: (previous.time + point.time) / 2, value: null }, point]
      : [point];
  });
}

/** Returns the lowest and the highest sample, or undefined when `points` has none. */
export function findExtremes(points: readonly ChartPoint[]) {
  const samples = points.filter(isSample);
  if (samples.length === 0) {
    return undefined;
  }
  return {
    lowest: samples.reduce((lowest, sample) => (sample.value < lowest.value ? sample : lowest)),
    highest: samples.reduce((highest, sample) => (sample.value > highest.value ? sample : highest)),
  };
}

/**
 * Keeps the first and last points and, from each of at most `bucketCount` buckets, the lowest
 * sample, the highest sample and one gap. Unlike averaging, this invents no value and hides no peak.
 */
export function downsamplePoints(points: readonly ChartPoint[], bucketCount: number): ChartPoint[] {
  const bucketSize = Math.ceil(points.length / bucketCount);
  const keptPoints = new Set([points[0], points.at(-1)]);
  for (let startIndex = 0; startIndex < points.length; startIndex += bucketSize) {
    const bucket = points.slice(startIndex, startIndex + bucketSize);
    const extremes = findExtremes(bucket);
    keptPoints.add(extremes?.lowest);
    keptPoints.add(extremes?.highest);
    keptPoints.add(bucket.find((point) => point.value === null));
  }
  return points.filter((point) => keptPoints.has(point));
}

/** Returns the samples that have no neighbour to join with a line. */
export function findIsolatedSamples(points: readonly ChartPoint[]): Sample[] {
  return points.filter(
    (point, index): point is Sample =>
      isSample(point) && !isSample(points[index - 1]) && !isSample(points[index + 1]),
  );
}

export function findNearestPoint(
  points: readonly ChartPoint[],
  time: number,
): ChartPoint | undefined {
  return points.reduce<ChartPoint | undefined>(
    (nearest, point) =>
      nearest && Math.abs(nearest.time - time) <= Math.abs(point.time - time) ? nearest : point,
    undefined,
  );
}

/** Describes a series for screen readers. */
export function describeSeries(
  label: string,
  points: readonly ChartPoint[],
  formatValue: (value: number) => string,
): string {
  const extremes = findExtremes(points);
  const samples = points.filter(isSample);
  const [first] = samples;
  const last = samples.at(-1);
  if (!extremes || !first || !last) {
    return `${label}: collecting data`;
  }
  if (extremes.lowest.value === extremes.highest.value) {
    return `${label}: ${samples.length === 1 ? 'one sample of' : 'steady at'} ${formatValue(last.value)}`;
  }
  return (
    `${label}: from ${formatValue(first.value)} to ${formatValue(last.value)}, ` +
    `lowest ${formatValue(extremes.lowest.value)}, highest ${formatValue(extremes.highest.value)}`
  );
}
