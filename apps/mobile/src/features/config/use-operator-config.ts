import { useQuery } from '@tanstack/react-query';

import defaultConfigJson from '@/api/generated/default-config.json';
import { getOperatorConfig } from '@/api/generated/sdk.gen';
import type { OperatorConfig } from '@/api/generated/types.gen';
import { zOperatorConfig } from '@/api/generated/zod.gen';
import { SERVER_QUERY_KEY } from '@/api/query-client';
import { useServices } from '@/services/services-context';

export const DEFAULT_CONFIG: OperatorConfig = zOperatorConfig.parse(defaultConfigJson);

/**
 * Returns undefined until the phone's cache has been read, and never waits for the network.
 * Code that writes rewards uses this, so that the default never overrides the operator's edits.
 */
export function useRestoredOperatorConfig(): OperatorConfig | undefined {
  const { api } = useServices();
  return useQuery({
    queryKey: [SERVER_QUERY_KEY, 'config'],
    // The persister calls this only after it has looked for a cached response.
    async queryFn({ client, queryKey, signal }) {
      if (!client.getQueryData(queryKey)) {
        client.setQueryData(queryKey, DEFAULT_CONFIG, { updatedAt: 0 });
      }
      return (await getOperatorConfig({ client: api, signal })).data;
    },
    meta: { schema: zOperatorConfig },
  }).data;
}

/** Returns the last config that the server sent, otherwise the bundled default. */
export function useOperatorConfig(): OperatorConfig {
  return useRestoredOperatorConfig() ?? DEFAULT_CONFIG;
}
