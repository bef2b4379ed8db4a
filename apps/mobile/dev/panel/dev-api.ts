import { create as createAxios } from 'axios';

export const SERVER_MODES = ['normal', 'slow', 'failing'] as const;

export interface DevServerState {
  serverMode: (typeof SERVER_MODES)[number];
  lastSignInCode: string | null;
  clockOffsetSeconds: number;
}

/** The routes that only the server's dev entry point has. */
export function createDevApi(apiUrl: string) {
  const axios = createAxios({ baseURL: `${apiUrl}/dev` });
  return {
    getState: async () => (await axios.get<DevServerState>('/state')).data,
    setServerMode: (mode: DevServerState['serverMode']) => axios.put('/server-mode', { mode }),
    setItemPrice: (itemId: string, price: number) =>
      axios.put(`/items/${encodeURIComponent(itemId)}/price`, { price }),
    setClockOffset: (offsetSeconds: number) => axios.put('/clock', { offsetSeconds }),
    runRefresh: () => axios.post('/refresh'),
  };
}

export type DevApi = ReturnType<typeof createDevApi>;
