import binoculars from '@iconify-icons/game-icons/binoculars';
import calendar from '@iconify-icons/game-icons/calendar';
import megaphone from '@iconify-icons/game-icons/megaphone';
import owl from '@iconify-icons/game-icons/owl';
import present from '@iconify-icons/game-icons/present';
import stopwatch from '@iconify-icons/game-icons/stopwatch';
import threeFriends from '@iconify-icons/game-icons/three-friends';

import type { MissionId } from '@/api/generated/types.gen';
import type { Art } from '@/components/icon';
import { colors } from '@/theme/tokens';

export const ART_BY_MISSION_ID: Record<MissionId, { icon: Art; color: string }> = {
  checkin: { icon: calendar, color: colors.success },
  offer: { icon: present, color: colors.warning },
  invite: { icon: threeFriends, color: colors.highlight },
  scout: { icon: binoculars, color: colors.info },
  coach: { icon: owl, color: colors.secondary },
  share: { icon: megaphone, color: colors.primary },
  log: { icon: stopwatch, color: colors.success },
};
