import { router } from 'expo-router';

import { LinkRow, RowGroup } from '@/components/list-row';

import { ART_BY_MISSION_ID } from './mission-art';

/** Keeps Invite and Offers in reach after their missions are done and the buttons are gone. */
export function MissionLinks() {
  return (
    <RowGroup>
      <LinkRow
        {...ART_BY_MISSION_ID.invite}
        title="Invite codes"
        description="See yours, or enter a friend’s"
        onPress={() => router.push('/invite')}
      />
      <LinkRow
        {...ART_BY_MISSION_ID.offer}
        title="Today’s offers"
        description="Quick tasks inside Lobbylark"
        onPress={() => router.push('/offers')}
      />
    </RowGroup>
  );
}
