import type { CommonErrorCode } from '@wildland/core/api/endpoint';

/** Messages for the failures that most API calls share. A screen adds those of its own endpoint. */
export const COMMON_ERROR_MESSAGES: Record<CommonErrorCode | 'rate_limited', string> = {
  unreachable: 'No connection to the server. Try again when you have signal.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  server_error: 'The server had a problem. Try again in a moment.',
  rate_limited: 'Too many tries. Wait 15 minutes, then try again.',
};
