import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { SectionHeading } from '@/components/section-heading';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { logSessionAction } from '@/features/sessions/log-session-action';
import { genreColors } from '@/theme/tokens';

import { formatPlaytime } from './format-playtime';
import type { PlayStatistics } from './play-statistics';

const NAME_WIDTH = 78;
const VALUE_WIDTH = 66;

export function GenreBreakdown({ genres }: Pick<PlayStatistics, 'genres'>) {
  const { fontScale } = useWindowDimensions();
  const maxMinutes = Math.max(...genres.map(({ minutes }) => minutes));

  return (
    <>
      <SectionHeading
        title="Playtime by genre"
        icon={ChartPie}
        action={{ label: 'All sessions', onPress: () => router.navigate('/sessions') }}
      />
      <Card>
        <Column gap="sm">
          {genres.map(({ genre, minutes }) => (
            <Row key={genre} isWrapping>
              <Text variant="label" style={{ minWidth: NAME_WIDTH * fontScale }}>
                {genre}
              </Text>
              <ProgressBar
                label={`${genre} playtime`}
                progress={minutes / maxMinutes}
                color={genreColors[genre]}
                style={styles.bar}
              />
              <Text variant="caption" align="right" style={{ minWidth: VALUE_WIDTH * fontScale }}>
                {formatPlaytime(minutes)}
              </Text>
            </Row>
          ))}
        </Column>
        <Button {...logSessionAction} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexBasis: 64 },
});
