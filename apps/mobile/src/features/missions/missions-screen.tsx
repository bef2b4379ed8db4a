import { useMutation } from '@tanstack/react-query';
import { router, useIsFocused, type Href } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import type { MissionId } from '@/api/generated/types.gen';
import { Celebration } from '@/components/celebration';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { LocalQueryFallback } from '@/components/local-query-fallback';
import { NotificationPrompt } from '@/components/notification-prompt';
import { Screen } from '@/components/screen';
import { SkeletonCard, SkeletonRows } from '@/components/skeleton';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useSettings } from '@/db/settings';
import { useOperatorConfig } from '@/features/config/use-operator-config';
import { useGameList } from '@/features/games/game-queries';
import { openGame } from '@/features/games/open-game';
import type { LocalDate } from '@/lib/dates';
import { useServices } from '@/services/services-context';
import { useNow, useToday } from '@/services/use-time';

import { announcePayouts } from './announce-payouts';
import { MissionCard } from './mission-card';
import { MissionLinks } from './mission-links';
import { useDayRecords, useMissionDays, useWallet } from './mission-queries';
import { MultiplierBanner } from './multiplier-banner';
import { checkIn } from './payouts';
import { formatTimeUntilReset } from './reset-countdown';
import { StreakCard } from './streak-card';
import { isFullDay } from './wallet';
import { CoinChip } from './wallet-chips';

const ROUTES_BY_MISSION_ID = {
  offer: '/offers',
  invite: '/invite',
  scout: '/',
  coach: '/coach',
  log: '/sessions/new',
  // Until games have loaded; afterwards the top game opens, with its Share button.
  share: '/',
} as const satisfies Partial<Record<MissionId, Href>>;

function MissionsHeader() {
  const now = useNow();
  const wallet = useWallet();
  const isLargeText = useIsLargeText();
  const coinChip = wallet && <CoinChip coins={wallet.coins} />;

  return (
    <Header
      hasOverlap
      title="Missions"
      subtitle={`New missions in ${formatTimeUntilReset(now)}`}
      actions={
        <>
          {!isLargeText && coinChip}
          <IconButton
            icon={Trophy}
            label="Achievements"
            onPress={() => router.push('/achievements')}
          />
        </>
      }
    >
      {isLargeText && <Row>{coinChip}</Row>}
    </Header>
  );
}

function MissionsContent() {
  const { database } = useServices();
  const config = useOperatorConfig();
  const today = useToday();
  const wallet = useWallet();
  const { missionReminderNotifications } = useSettings();
  const daysQuery = useMissionDays();
  const recordsQuery = useDayRecords(today);
  const topGame = useGameList().data?.games[0];
  const { mutate: saveCheckIn } = useMutation({
    mutationFn: () => database.write((transaction) => checkIn(transaction, config)),
    onSuccess: announcePayouts,
  });

  function startMission(id: MissionId): void {
    if (id === 'checkin') saveCheckIn();
    else if (id === 'share' && topGame) openGame(topGame.universeId);
    else router.navigate(ROUTES_BY_MISSION_ID[id]);
  }

  const days = daysQuery.data;
  const records = recordsQuery.data;
  if (!wallet || !days || !records) {
    return (
      <LocalQueryFallback query={days ? recordsQuery : daysQuery}>
        <SkeletonCard />
        <SkeletonRows />
      </LocalQueryFallback>
    );
  }
  return (
    <>
      <StreakCard
        wallet={wallet}
        days={days}
        today={today}
        onCheckIn={() => startMission('checkin')}
      />
      <MultiplierBanner day={days.find(({ date }) => date === today)} />
      {config.missions.map((mission) => (
        <MissionCard
          key={mission.id}
          mission={mission}
          records={records}
          onStart={() => startMission(mission.id)}
        />
      ))}
      <NotificationPrompt
        isEnabled={missionReminderNotifications && wallet.streak > 0}
        title="Daily reminder"
        message="Keep your streak going"
      />
      <MissionLinks />
      <Text variant="caption" align="center">
        Coins are just for fun. They have no cash value and can’t be swapped for anything.
      </Text>
    </>
  );
}

export function MissionsScreen() {
  const today = useToday();
  const isFocused = useIsFocused();
  const isTodayFull = useMissionDays().data?.some((day) => day.date === today && isFullDay(day));
  // The confetti waits until this tab is visible, and does not replay on each return to it.
  const [celebratedDate, setCelebratedDate] = useState<LocalDate>();
  if (isTodayFull && isFocused && celebratedDate !== today) setCelebratedDate(today);

  return (
    <>
      <Screen header={<MissionsHeader />}>
        <MissionsContent />
      </Screen>
      {celebratedDate === today && <Celebration />}
    </>
  );
}
