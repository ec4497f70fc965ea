import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import type { ServerContext } from '../context';
import type { AuthLimiters } from './authLimiters';
import { consumeCode } from './magicLinks';

interface CodeAttempt {
  email: string;
  code: string;
  ipAddress: string;
}

/** Consumes a mailed code within the rate limits. Only wrong codes count toward them. */
export async function verifyMailedCode(
  context: ServerContext,
  limiters: AuthLimiters,
  { email, code, ipAddress }: CodeAttempt,
): Promise<Result<null, 'invalid_code' | 'rate_limited'>> {
  if (!(await limiters.code.consumeAttempt(email, ipAddress))) return createFailure('rate_limited');
  if (!(await consumeCode(context, email, code))) return createFailure('invalid_code');
  await limiters.code.refundAttempt(email, ipAddress);
  return createSuccess(null);
}
