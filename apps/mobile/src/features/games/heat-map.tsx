import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { ChartReadout } from '@/components/charts/chart-readout';
import { ScrubArea } from '@/components/charts/scrub-area';
import { useMeasuredWidth } from '@/components/charts/use-measured-width';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { formatCompact } from '@/lib/format';
import { applyAlpha, BORDER_WIDTH, colors, spacing } from '@/theme/tokens';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/typography';

import {
  formatHour,
  formatWeekHour,
  HOURS_PER_DAY,
  WEEKDAY_NAMES,
  type WeekHour,
} from './busiest-hours';

const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);
const AXIS_HOURS = [0, 6, 12, 18];
const LEGEND_INTENSITIES = [0, 0.33, 0.66, 1];
const MIN_CELL_ALPHA = 0.1;
const WEEKDAY_LABEL_WIDTH = 34;

function getCellColor(intensity: number): string {
  return applyAlpha(colors.primary, MIN_CELL_ALPHA + (1 - MIN_CELL_ALPHA) * intensity);
}

/** `weekHours` is ordered busiest first. A tap or a drag shows an hour's value. */
export function HeatMap({ weekHours }: { weekHours: readonly WeekHour[] }) {
  const [selection, setSelection] = useState<Pick<WeekHour, 'weekdayIndex' | 'hour'>>();
  const selectedHour =
    weekHours.find(
      ({ weekdayIndex, hour }) =>
        weekdayIndex === selection?.weekdayIndex && hour === selection.hour,
    ) ?? weekHours[0];

  return (
    <Column gap="sm">
      {selectedHour && (
        <ChartReadout
          value={formatWeekHour(selectedHour)}
          caption={`${selectedHour === weekHours[0] ? 'Busiest' : 'Usually'} · about ${formatCompact(Math.round(selectedHour.meanPlaying))} playing`}
        />
      )}
      <View>
        {WEEKDAY_NAMES.map((weekdayName, weekdayIndex) => (
          <HeatMapRow
            key={weekdayName}
            weekdayName={weekdayName}
            weekdayIndex={weekdayIndex}
            weekHours={weekHours}
            selectedHour={selectedHour?.weekdayIndex === weekdayIndex ? selectedHour : undefined}
            onSelect={setSelection}
          />
        ))}
        <HourAxis />
      </View>
      <Legend />
    </Column>
  );
}

interface HeatMapRowProps {
  weekdayName: string;
  weekdayIndex: number;
  weekHours: readonly WeekHour[];
  /** Set only on the row that holds it, so that scrubbing leaves the other rows alone. */
  selectedHour: WeekHour | undefined;
  onSelect: (weekHour: WeekHour) => void;
}

function HeatMapRow({
  weekdayName,
  weekdayIndex,
  weekHours,
  selectedHour,
  onSelect,
}: HeatMapRowProps) {
  const { width, onLayout } = useMeasuredWidth();
  const dayHours = weekHours.filter((weekHour) => weekHour.weekdayIndex === weekdayIndex);
  const cells = HOURS.map((hour) => dayHours.find((weekHour) => weekHour.hour === hour));
  const summary = dayHours[0] ? `busiest at ${formatHour(dayHours[0].hour)}` : 'no data';

  const selectCell = (x: number) => {
    const cell = cells[Math.floor((x / width) * HOURS_PER_DAY)];
    if (cell) onSelect(cell);
  };

  return (
    <View style={styles.row}>
      <AxisLabel label={weekdayName.slice(0, 3)} style={styles.weekdayLabel} />
      <ScrubArea
        summary={`${weekdayName}: ${summary}`}
        onLayout={onLayout}
        onScrub={selectCell}
        style={styles.cells}
      >
        {cells.map((cell, hour) => (
          <View
            key={hour}
            style={[
              styles.cell,
              cell && { backgroundColor: getCellColor(cell.intensity) },
              cell && cell === selectedHour && styles.selectedCell,
            ]}
          />
        ))}
      </ScrubArea>
    </View>
  );
}

function HourAxis() {
  return (
    <View style={[styles.row, styles.hourAxis]}>
      {AXIS_HOURS.map((hour) => (
        <AxisLabel key={hour} label={formatHour(hour)} style={styles.hourLabel} />
      ))}
    </View>
  );
}

function AxisLabel({ label, style }: { label: string; style: StyleProp<TextStyle> }) {
  return (
    <Text aria-hidden variant="small" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={style}>
      {label}
    </Text>
  );
}

function Legend() {
  return (
    <Row isSpaceBetween isWrapping>
      <Text variant="small">In your time zone</Text>
      <Row aria-hidden gap="xs">
        <Text variant="small">Quiet</Text>
        {LEGEND_INTENSITIES.map((intensity) => (
          <View
            key={intensity}
            style={[styles.swatch, { backgroundColor: getCellColor(intensity) }]}
          />
        ))}
        <Text variant="small">Busy</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdayLabel: { width: WEEKDAY_LABEL_WIDTH },
  cells: { flex: 1, flexDirection: 'row', gap: 2, height: 22, paddingVertical: 1 },
  cell: { flex: 1, borderRadius: 3 },
  selectedCell: { outlineStyle: 'solid', outlineWidth: BORDER_WIDTH, outlineColor: colors.white },
  hourAxis: { marginLeft: WEEKDAY_LABEL_WIDTH, marginTop: spacing.xs },
  hourLabel: { flex: 1 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
