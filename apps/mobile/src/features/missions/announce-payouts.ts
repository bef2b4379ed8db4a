import partyPopper from '@iconify-icons/game-icons/party-popper';

import { showToast } from '@/components/toast';

import { ART_BY_MISSION_ID } from './mission-art';
import type { Payout } from './payouts';
import { FULL_DAY_MULTIPLIER, MISSION_COUNT } from './wallet';

/** These toasts wait for their turn, so they never hide the result of the user's own action. */
export function announcePayouts(payouts: readonly Payout[]): void {
  for (const { mission, completesDay } of payouts) {
    showToast({
      kind: 'achievement',
      icon: completesDay ? partyPopper : ART_BY_MISSION_ID[mission.id].icon,
      title: completesDay ? `All ${MISSION_COUNT} missions done!` : 'Mission done',
      message: completesDay ? 'That doubles the day’s coins' : mission.title,
      badge: completesDay ? `×${FULL_DAY_MULTIPLIER}` : `+${mission.coins} coins`,
    });
  }
}
