import { zodResolver } from '@hookform/resolvers/zod';
import stopwatch from '@iconify-icons/game-icons/stopwatch';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v4';

import { FormDialog } from '@/components/forms/form-dialog';
import { useServices } from '@/services/services-context';
import { useIsInForeground } from '@/services/use-app-status';
import { useToday } from '@/services/use-time';
import { colors } from '@/theme/tokens';

import { MinutesField } from './minutes-field';
import { clearPendingPlay, resolvePendingPlay, type SessionSuggestion } from './pending-play';
import { formatDayName } from './session-history';
import { minutesSchema } from './session-schema';
import { useLogSession } from './use-log-session';

const promptSchema = z.object({ minutes: minutesSchema });

/** Offers to log the game that Play opened, when the app launches or returns to the foreground. */
export function PlayReturnPrompt() {
  const services = useServices();
  const isInForeground = useIsInForeground();
  const [suggestion, setSuggestion] = useState<SessionSuggestion | null>(null);

  useEffect(() => {
    if (isInForeground) void resolvePendingPlay(services).then(setSuggestion);
  }, [isInForeground, services]);

  const closePrompt = () => {
    setSuggestion(null);
    void clearPendingPlay(services);
  };

  return suggestion && <SuggestionDialog suggestion={suggestion} onClose={closePrompt} />;
}

function SuggestionDialog({
  suggestion: { game, date, minutes },
  onClose,
}: {
  suggestion: SessionSuggestion;
  onClose: () => void;
}) {
  const logSession = useLogSession();
  const today = useToday();
  const subject =
    date === today ? game.gameName : `${game.gameName} (${formatDayName(date, today)})`;
  const form = useForm({
    resolver: zodResolver(promptSchema),
    // The suggestion grows if the user leaves again, unless they have edited it.
    values: { minutes: minutes === null ? '' : String(minutes) },
    resetOptions: { keepDirtyValues: true },
  });

  return (
    <FormDialog
      form={form}
      icon={stopwatch}
      iconColor={colors.success}
      title="Welcome back!"
      message={
        minutes === null ? `How long did you play ${subject}?` : `Log your time in ${subject}?`
      }
      cancelLabel="Not now"
      submitLabel="Log it"
      onDismiss={onClose}
      onSubmit={async (values) => {
        await logSession({ ...game, date, minutes: values.minutes });
        onClose();
      }}
    >
      <MinutesField control={form.control} name="minutes" />
    </FormDialog>
  );
}
