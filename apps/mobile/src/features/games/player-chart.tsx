import { useState } from 'react';

import type { GameHistory } from '@/api/generated/types.gen';
import { ChartCard } from '@/components/charts/chart-card';
import { Text } from '@/components/text';
import { colors } from '@/theme/tokens';

import { CHART_RANGES, DEFAULT_CHART_DAY_COUNT, selectPlayerSeries } from './player-series';

export function PlayerChart({ history }: { history: GameHistory }) {
  const [dayCount, setDayCount] = useState(DEFAULT_CHART_DAY_COUNT);
  const series = selectPlayerSeries(history, dayCount);
  const updateTimes = history.updateTimes.map((time) => Date.parse(time));

  return (
    <ChartCard
      {...series}
      label="Players"
      color={colors.success}
      range={{ options: CHART_RANGES, value: dayCount, onChange: setDayCount }}
      markers={{ label: 'Game updated', times: updateTimes }}
    >
      {series.points.length === 1 ? (
        <Text variant="small">History starts here. A new reading arrives every 10 minutes.</Text>
      ) : (
        updateTimes.length === 0 && <Text variant="small">No game updates spotted yet.</Text>
      )}
    </ChartCard>
  );
}
