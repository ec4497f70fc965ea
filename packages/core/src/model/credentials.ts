import * as v from 'valibot';
import { MINUTE_MS } from '../time/durations';

export const MAILED_CODE_LENGTH = 6;
export const MAGIC_LINK_LIFETIME_MS = 15 * MINUTE_MS;
export const MIN_PASSWORD_LENGTH = 10;

const INVALID_EMAIL_MESSAGE = 'Enter an email address, such as name@agency.gov.';
const INVALID_CODE_MESSAGE = `Enter the ${MAILED_CODE_LENGTH} digits from the email.`;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, INVALID_EMAIL_MESSAGE),
  v.rfcEmail(INVALID_EMAIL_MESSAGE),
);

export const passwordSchema = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password.'),
  v.maxLength(256, 'Use 256 characters or fewer.'),
);

export const newPasswordSchema = v.pipe(
  passwordSchema,
  v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
);

/** Accepts the code with any spaces. */
export const mailedCodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/\s/g, '')),
  v.digits(INVALID_CODE_MESSAGE),
  v.length(MAILED_CODE_LENGTH, INVALID_CODE_MESSAGE),
);
