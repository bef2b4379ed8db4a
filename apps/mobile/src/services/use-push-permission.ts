import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PushPermission } from './push';
import { useServices } from './services-context';

const PERMISSION_QUERY_KEY = ['push-permission'];

/** Reads again when the app returns to the foreground, as it does from the system settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: push.getPermission }).data;
}

/** Returns a function that shows the system prompt, unless the user has already answered it. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  }).mutate;
}
