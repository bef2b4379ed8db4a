import checkedShield from '@iconify-icons/game-icons/checked-shield';
import hourglass from '@iconify-icons/game-icons/hourglass';
import stopwatch from '@iconify-icons/game-icons/stopwatch';
import thumbUp from '@iconify-icons/game-icons/thumb-up';
import trophyCup from '@iconify-icons/game-icons/trophy-cup';

import type { GameDetail, PlayerPoint } from '@/api/generated/types.gen';
import { Card } from '@/components/card';
import type { IconSource } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { formatCompact, formatMinutes } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { rankWeekHours } from './busiest-hours';
import { calculateLikePct, formatAgeRating } from './game-figures';
import { HeatMap } from './heat-map';

export function GameInsights({ detail: { game, history } }: { detail: GameDetail }) {
  const { averageSessionMinutes: minutes, recordPlaying } = history;
  const likePct = calculateLikePct(game);
  const voteCount = (game.upVotes ?? 0) + (game.downVotes ?? 0);

  return (
    <>
      <SectionHeading title="Busiest hours" />
      <BusiestHours points={history.hourlyPoints} />
      <SectionHeading title="Good to know" />
      <RowGroup>
        <InsightRow
          title="Session length"
          icon={stopwatch}
          color={colors.info}
          value={minutes === null ? null : formatMinutes(Math.round(minutes))}
          description="Estimate for one visit"
          missingDescription="Needs 6 hours of history and more visits"
        />
        <InsightRow
          title="Like ratio"
          icon={thumbUp}
          color={colors.success}
          value={likePct === null ? null : `${likePct}%`}
          description={`From ${formatCompact(voteCount)} votes`}
          missingDescription="Too few votes so far"
        />
        <InsightRow
          title="Age rating"
          icon={checkedShield}
          color={colors.secondary}
          value={formatAgeRating(game)}
          description="Roblox’s maturity label"
          missingDescription="Not known. Check the game’s page on Roblox"
        />
        <InsightRow
          title="Player record"
          icon={trophyCup}
          color={colors.warning}
          value={formatCompact(recordPlaying)}
          description="The most we’ve seen at once"
        />
      </RowGroup>
    </>
  );
}

function BusiestHours({ points }: { points: readonly PlayerPoint[] }) {
  const weekHours = rankWeekHours(points);

  if (!weekHours) {
    return (
      <RowGroup>
        <ListRow
          icon={hourglass}
          color={colors.primary}
          title="Too little data so far"
          description="After a week with players, you’ll see when this game is busiest."
        />
      </RowGroup>
    );
  }
  return (
    <Card>
      <HeatMap weekHours={weekHours} />
    </Card>
  );
}

interface InsightRowProps {
  title: string;
  icon: IconSource;
  color: string;
  value: string | null;
  description: string;
  /** Replaces `description` when `value` is null. */
  missingDescription?: string;
}

function InsightRow({ value, description, missingDescription, ...rowProps }: InsightRowProps) {
  if (value === null) return <ListRow {...rowProps} description={missingDescription} />;
  return (
    <ListRow
      {...rowProps}
      description={description}
      trailing={
        <Text variant="subheading" color={rowProps.color}>
          {value}
        </Text>
      }
    />
  );
}
