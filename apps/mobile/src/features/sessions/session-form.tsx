import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Card } from '@/components/card';
import { DateField } from '@/components/forms/date-field';
import { FormScreen } from '@/components/forms/form-screen';
import { Header } from '@/components/header';
import { useGoBack } from '@/components/use-go-back';
import { useToday } from '@/services/use-time';

import { resolveTypedGame } from './game-choices';
import { GameField } from './game-field';
import { MinutesField } from './minutes-field';
import { createSessionSchema, type SessionInput, type SessionValues } from './session-schema';
import { useGameChoices } from './use-game-choices';

interface SessionFormProps {
  title: string;
  subtitle: string;
  defaultValues: SessionInput;
  onSave: (values: SessionValues) => Promise<void>;
}

/** The screen that logs or edits a session. It closes once `onSave` resolves. */
export function SessionForm({ title, subtitle, defaultValues, onSave }: SessionFormProps) {
  const today = useToday();
  const goBack = useGoBack();
  const choices = useGameChoices();
  const form = useForm({ resolver: zodResolver(createSessionSchema(today)), defaultValues });
  const [isSearching, setIsSearching] = useState(defaultValues.gameName === '');

  return (
    <FormScreen
      form={form}
      header={<Header title={title} subtitle={subtitle} hasBackButton hasOverlap />}
      submitLabel="Save session"
      onSubmit={async (values) => {
        await onSave(isSearching ? { ...values, ...resolveTypedGame(choices, values) } : values);
        goBack();
      }}
    >
      <Card>
        <GameField
          form={form}
          choices={choices}
          isSearching={isSearching}
          onSearchingChange={setIsSearching}
        />
      </Card>
      <Card>
        <MinutesField control={form.control} name="minutes" />
        <DateField control={form.control} name="date" label="Date" maxDate={today} />
      </Card>
    </FormScreen>
  );
}
