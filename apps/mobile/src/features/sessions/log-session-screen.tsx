import { useToday } from '@/services/use-time';

import { NO_GAME } from './game-field';
import { SessionForm } from './session-form';
import { useLogSession } from './use-log-session';

export function LogSessionScreen() {
  const today = useToday();
  const logSession = useLogSession();

  return (
    <SessionForm
      title="Log Session"
      subtitle="What did you play?"
      defaultValues={{ ...NO_GAME, minutes: '', date: today }}
      onSave={logSession}
    />
  );
}
