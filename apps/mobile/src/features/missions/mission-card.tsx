import twoCoins from '@iconify-icons/game-icons/two-coins';
import { StyleSheet } from 'react-native';

import type { Mission, MissionId } from '@/api/generated/types.gen';
import { Chip } from '@/components/chip';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { formatCount } from '@/lib/format';
import { colors } from '@/theme/tokens';

import { ART_BY_MISSION_ID } from './mission-art';
import type { DayRecords } from './mission-queries';
import { TaskCard, type TaskStatus } from './task-card';
import { getTaskProgress, TASKS_BY_MISSION_ID } from './tasks';

const ACTION_LABELS: Record<MissionId, string> = {
  checkin: 'Claim',
  offer: 'View',
  invite: 'Invite',
  scout: 'Scout',
  coach: 'Ask',
  share: 'Share',
  log: 'Log',
};

interface MissionCardProps {
  mission: Mission;
  records: DayRecords;
  onStart: () => void;
}

function describeMission(
  { id, description }: Mission,
  { missionStates, offerClaims, activityCounts }: DayRecords,
): { status: TaskStatus; caption: string } {
  if (missionStates.some((state) => state.missionId === id && state.done)) {
    return { status: 'done', caption: 'Collected' };
  }
  if (id === 'offer' && offerClaims.some((claim) => claim.status === 'pending')) {
    return { status: 'pending', caption: 'Being confirmed' };
  }
  const task = TASKS_BY_MISSION_ID[id];
  const progress = task ? getTaskProgress(task, activityCounts) : 0;
  return {
    status: 'open',
    caption: task && progress > 0 ? `${progress} of ${task.goal}` : description,
  };
}

export function MissionCard({ mission, records, onStart }: MissionCardProps) {
  const { status, caption } = describeMission(mission, records);
  const paidState = records.missionStates.find(({ missionId }) => missionId === mission.id);
  const { coins } = paidState ?? mission;

  return (
    <TaskCard
      title={mission.title}
      art={ART_BY_MISSION_ID[mission.id]}
      status={status}
      action={{ label: ACTION_LABELS[mission.id], onPress: onStart }}
      details={
        <Row isWrapping style={styles.details}>
          <Chip
            icon={twoCoins}
            color={colors.warning}
            label={`+${coins}`}
            aria-label={`Reward: ${formatCount(coins, 'coin')}`}
          />
          <Text variant="caption">{caption}</Text>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  details: { rowGap: 2 },
});
