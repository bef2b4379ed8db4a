import type { RecordType } from './record-type';
import { activityType } from './schema/activity';
import { alertType, watchedItemType, watchStateType } from './schema/alerts';
import { coachAdviceType, dnaProfileType } from './schema/coach';
import { balanceChangeType, checklistTickType, earningEntryType } from './schema/creator';
import { savedGameType } from './schema/games';
import { achievementUnlockType, missionStateType, offerClaimType } from './schema/missions';
import { friendType, playSessionType } from './schema/profile';
import { settingType } from './schema/settings';

/** Every table of user records. Export, import, backup and deletion iterate over this list. */
export const RECORD_TYPES: readonly RecordType[] = [
  playSessionType,
  friendType,
  savedGameType,
  watchedItemType,
  watchStateType,
  alertType,
  earningEntryType,
  balanceChangeType,
  checklistTickType,
  dnaProfileType,
  coachAdviceType,
  missionStateType,
  offerClaimType,
  achievementUnlockType,
  activityType,
  settingType,
];
