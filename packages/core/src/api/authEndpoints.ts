import * as v from 'valibot';
import { accountSchema } from '../model/account';
import {
  emailSchema,
  mailedCodeSchema,
  newPasswordSchema,
  passwordSchema,
} from '../model/credentials';
import { singleLineTextSchema } from '../model/primitives';
import { defineEndpoint, emptyBodySchema } from './endpoint';

/** Truncated instead of refused, because the user cannot change it to get past sign-in. */
const deviceNameSchema = v.optional(
  v.pipe(
    singleLineTextSchema,
    v.transform((name) => name.slice(0, 80)),
  ),
);

const signInResponseSchema = v.object({ token: v.string(), account: accountSchema });

export type SignInResponse = v.InferOutput<typeof signInResponseSchema>;

export const credentialsSchema = v.object({ email: emailSchema, password: passwordSchema });

export type Credentials = v.InferOutput<typeof credentialsSchema>;

export const passwordSignInEndpoint = defineEndpoint({
  path: '/auth/password',
  requestSchema: v.object({ ...credentialsSchema.entries, deviceName: deviceNameSchema }),
  responseSchema: signInResponseSchema,
  errorStatuses: { invalid_credentials: 401, rate_limited: 429 },
});

const mailRequestSchema = v.object({
  email: emailSchema,
  /** Selects the wording of the mail. The one for `password` has a code and no link. */
  purpose: v.optional(v.picklist(['sign-in', 'password'])),
});

export type MailRequest = v.InferOutput<typeof mailRequestSchema>;

export const requestMagicLinkEndpoint = defineEndpoint({
  path: '/auth/magic-link/request',
  requestSchema: mailRequestSchema,
  responseSchema: emptyBodySchema,
  errorStatuses: { rate_limited: 429, mail_failed: 503 },
});

/** Names the address that a link signs in, without consuming the link. */
export const previewMagicLinkEndpoint = defineEndpoint({
  path: '/auth/magic-link/preview',
  requestSchema: v.object({ linkToken: v.string() }),
  responseSchema: v.object({ email: v.string() }),
  errorStatuses: { invalid_link: 401 },
});

/** A mailed link or code proves the address, so it creates the account where none exists. */
export const verifyMagicLinkEndpoint = defineEndpoint({
  path: '/auth/magic-link/verify',
  requestSchema: v.union([
    v.object({ linkToken: v.string(), deviceName: deviceNameSchema }),
    v.object({ email: emailSchema, code: mailedCodeSchema, deviceName: deviceNameSchema }),
  ]),
  responseSchema: signInResponseSchema,
  errorStatuses: { invalid_link: 401, invalid_code: 401, rate_limited: 429 },
});

export const newPasswordRequestSchema = v.object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
});

export type NewPasswordRequest = v.InferOutput<typeof newPasswordRequestSchema>;

export const resetPasswordEndpoint = defineEndpoint({
  path: '/auth/password/reset',
  requestSchema: v.object({
    ...newPasswordRequestSchema.entries,
    email: emailSchema,
    deviceName: deviceNameSchema,
  }),
  responseSchema: signInResponseSchema,
  errorStatuses: { invalid_code: 401, rate_limited: 429 },
});

/** Extends the session. The token stays the same, so a lost response cannot sign a device out. */
export const refreshSessionEndpoint = defineEndpoint({
  path: '/auth/refresh',
  requestSchema: emptyBodySchema,
  responseSchema: accountSchema,
  errorStatuses: {},
});

export const signOutEndpoint = defineEndpoint({
  path: '/auth/signout',
  requestSchema: emptyBodySchema,
  responseSchema: emptyBodySchema,
  errorStatuses: {},
});
