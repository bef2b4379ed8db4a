import type { ReactNode } from 'react';

import { Card } from '../card';
import type { SingleChoiceProps } from '../option';
import { Segments } from '../segments';
import { LineChart, type LineChartProps } from './line-chart';

interface ChartCardProps<Range> extends Omit<LineChartProps, 'trailing'> {
  range?: Omit<SingleChoiceProps<Range>, 'label'>;
  /** Content below the chart. */
  children?: ReactNode;
}

/** A line chart in a card, with segments that choose its time range. */
export function ChartCard<Range extends string | number>({
  range,
  children,
  ...chartProps
}: ChartCardProps<Range>) {
  return (
    <Card>
      <LineChart
        {...chartProps}
        trailing={range && <Segments {...range} label="Time range" variant="card" />}
      />
      {children}
    </Card>
  );
}
