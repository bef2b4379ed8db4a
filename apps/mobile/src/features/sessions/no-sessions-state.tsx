import stopwatch from '@iconify-icons/game-icons/stopwatch';

import { EmptyState } from '@/components/empty-state';

import { logSessionAction } from './log-session-action';

export function NoSessionsState() {
  return (
    <EmptyState
      icon={stopwatch}
      title="Log a session to start tracking"
      message="Your playtime and favorite genres will show up here."
      action={logSessionAction}
    />
  );
}
