import { useMutation } from '@tanstack/react-query';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/forms/field-frame';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useNow } from '@/services/use-time';

import type { AdjustableClock } from '../fakes/clock';
import type { DevApi } from './dev-api';

const HOURS_BY_LABEL = { '+1 hour': 1, '+1 day': 24, '+1 week': 168 };

export function ClockSection({ clock, devApi }: { clock: AdjustableClock; devApi: DevApi }) {
  const now = useNow();
  const moving = useMutation({
    async mutationFn(time: Date) {
      clock.setNow(time);
      await devApi.setClockOffset(Math.round(clock.offsetMs / 1000));
      await devApi.runRefresh();
    },
  });

  return (
    <Card>
      <Text variant="subheading">Clock: {format(now, 'EEE MMM d, h:mm a')}</Text>
      <Row isWrapping>
        {Object.entries(HOURS_BY_LABEL).map(([label, hours]) => (
          <Button
            key={label}
            label={label}
            tone="neutral"
            size="small"
            onPress={() => moving.mutate(addHours(clock.getNow(), hours))}
          />
        ))}
        <Button label="Real time" size="small" onPress={() => moving.mutate(new Date())} />
      </Row>
      {moving.error && <FieldError message={moving.error.message} />}
    </Card>
  );
}
