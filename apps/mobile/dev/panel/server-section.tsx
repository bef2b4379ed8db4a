import { useMutation, useQuery } from '@tanstack/react-query';

import { Card } from '@/components/card';
import { FieldError } from '@/components/forms/field-frame';
import { Text } from '@/components/text';

import { ChoiceSection } from './choice-section';
import { SERVER_MODES, type DevApi } from './dev-api';

const POLL_INTERVAL_MS = 2000;

export function ServerSection({ devApi }: { devApi: DevApi }) {
  const { data: state, error } = useQuery({
    queryKey: ['dev-state'],
    queryFn: devApi.getState,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
  const modeChange = useMutation({ mutationFn: devApi.setServerMode });

  if (!state) return error && <FieldError message={`Dev server: ${error.message}`} />;
  return (
    <>
      <Card>
        <Text variant="subheading" selectable>
          Last sign-in code: {state.lastSignInCode ?? 'none yet'}
        </Text>
      </Card>
      <ChoiceSection
        title="Server"
        values={SERVER_MODES}
        initialValue={state.serverMode}
        onChange={modeChange.mutate}
      />
    </>
  );
}
