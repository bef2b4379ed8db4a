import { AxiosError, isAxiosError } from 'axios';
import { ZodError } from 'zod/v4';

import { zErrorBody } from './generated/zod.gen';

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const SERVER_TROUBLE_MESSAGE = 'Lobbylark is having trouble. Try again in a moment.';

const MESSAGES_BY_CODE: Record<string, string> = {
  unreachable: 'Can’t reach Lobbylark. Check your connection.',
  timeout: 'That took too long. Please try again.',
  invalid_response: 'We got an answer we can’t read. If this Wi-Fi needs a login, do that first.',
  rate_limited: 'That’s a lot of tries. Wait a bit, then try again.',
  internal_error: SERVER_TROUBLE_MESSAGE,
  service_unavailable: SERVER_TROUBLE_MESSAGE,
};

/** Returns the server's error code, or "unreachable", "timeout", "invalid_response" or "unknown". */
export function getErrorCode(error: unknown): string {
  if (error instanceof ZodError) return 'invalid_response';
  if (!isAxiosError(error)) return 'unknown';
  if (error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT) {
    return 'timeout';
  }
  if (!error.response) return 'unreachable';
  const fallbackCode = error.response.status >= 500 ? 'service_unavailable' : 'invalid_response';
  return zErrorBody.safeParse(error.response.data).data?.code ?? fallbackCode;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the text that users see. `featureMessages` adds the codes of one feature. */
export function getErrorMessage(
  error: unknown,
  featureMessages: Record<string, string> = {},
): string {
  const code = getErrorCode(error);
  return featureMessages[code] ?? MESSAGES_BY_CODE[code] ?? DEFAULT_MESSAGE;
}
