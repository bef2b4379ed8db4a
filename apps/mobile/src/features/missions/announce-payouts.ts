import partyPopper from '@iconify-icons/game-icons/party-popper';

import { showToast } from '@/components/toast';

import { ART_BY_MISSION_ID } from './mission-art';
import type { Payout } from './payouts';
import { FULL_DAY_MULTIPLIER, MISSION_COUNT } from './wallet';

const FULL_DAY_CONTENT = {
  icon: partyPopper,
  title: `All ${MISSION_COUNT} missions done!`,
  message: 'That doubles the day’s coins',
  badge: `×${FULL_DAY_MULTIPLIER}`,
};

/** Simultaneous payouts, as after an import, share one toast. It queues behind a visible toast. */
export function announcePayouts(payouts: readonly Payout[]): void {
  const missions = payouts.map(({ mission }) => mission);
  const [firstMission] = missions;
  if (!firstMission) return;
  if (payouts.some(({ completesDay }) => completesDay)) {
    showToast({ kind: 'achievement', ...FULL_DAY_CONTENT });
    return;
  }
  showToast({
    kind: 'achievement',
    icon: ART_BY_MISSION_ID[firstMission.id].icon,
    title: missions.length === 1 ? 'Mission done' : `${missions.length} missions done`,
    message: missions.length === 1 ? firstMission.title : undefined,
    badge: `+${missions.reduce((total, { coins }) => total + coins, 0)} coins`,
  });
}
