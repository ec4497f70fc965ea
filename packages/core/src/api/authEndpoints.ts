import * as v from 'valibot';
import { accountSchema } from '../model/account';
import { defineEndpoint, emptyBodySchema } from './endpoint';

const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@agency.gov.';

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, INVALID_EMAIL_MESSAGE),
  v.rfcEmail(INVALID_EMAIL_MESSAGE),
);

export const credentialsSchema = v.object({
  email: emailSchema,
  password: v.pipe(
    v.string(),
    v.nonEmpty('Enter your password.'),
    v.maxLength(256, 'Use 256 characters or fewer.'),
  ),
});

export type Credentials = v.InferOutput<typeof credentialsSchema>;

export const passwordSignInEndpoint = defineEndpoint({
  path: '/auth/password',
  requestSchema: credentialsSchema,
  responseSchema: v.object({ token: v.string(), account: accountSchema }),
  errorStatuses: { invalid_credentials: 401, rate_limited: 429 },
});

export const signOutEndpoint = defineEndpoint({
  path: '/auth/signout',
  requestSchema: emptyBodySchema,
  responseSchema: emptyBodySchema,
  errorStatuses: {},
});
