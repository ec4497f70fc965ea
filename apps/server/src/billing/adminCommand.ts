import { parseArgs } from 'node:util';
import { emailSchema } from '@wildland/core/model/credentials';
import { getEntitlementStatus, type Entitlement } from '@wildland/core/model/entitlement';
import { createFailure, createSuccess, type Result } from '@wildland/core/result';
import { DAY_MS } from '@wildland/core/time/durations';
import * as v from 'valibot';
import { ensureUser, findUserId } from '../auth/accounts';
import type { ServerContext } from '../context';
import { readEntitlement, writeEntitlement } from './entitlements';

const USAGE = `Usage:
  npm run admin -- grant [--days COUNT] EMAIL...
  npm run admin -- revoke EMAIL...`;

const argumentsSchema = v.object({
  action: v.picklist(['grant', 'revoke'], 'Expected grant or revoke'),
  emails: v.pipe(
    v.array(
      v.pipe(
        v.string(),
        v.check(
          (text) => v.is(emailSchema, text),
          ({ received }) => `Invalid email address ${received}`,
        ),
        emailSchema,
      ),
    ),
    v.nonEmpty('Expected at least one email address'),
  ),
  dayCount: v.optional(
    v.pipe(v.string(), v.regex(/^[1-9]\d{0,3}$/, '--days must be 1 to 9999'), v.transform(Number)),
  ),
});

type AdminContext = Pick<ServerContext, 'db' | 'clock'>;

function parseArguments(args: string[]): Result<v.InferOutput<typeof argumentsSchema>, string> {
  try {
    const options = { days: { type: 'string' } } as const;
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    const [action, ...emails] = positionals;
    return createSuccess(v.parse(argumentsSchema, { action, emails, dayCount: values.days }));
  } catch (error) {
    return createFailure(`${(error as Error).message}\n${USAGE}`);
  }
}

/** Writes the grant, and describes the entitlement that results from all of the user's sources. */
async function writeGrant(
  { db, clock }: AdminContext,
  email: string,
  grant: Entitlement,
): Promise<string> {
  const userId = await ensureUser(db, email);
  await writeEntitlement(db, userId, grant, 'grant');

  const entitlement = await readEntitlement(db, userId);
  const status = getEntitlementStatus(entitlement, clock.getTimeMs());
  if (status === 'expired' || entitlement.expiresAt === null) return `${email}: ${status}`;
  return `${email}: ${status} until ${new Date(entitlement.expiresAt).toISOString()}`;
}

/** Grants or revokes entitlements. Returns the text to print; a failure changes nothing. */
export async function runAdminCommand(
  context: AdminContext,
  args: string[],
): Promise<Result<string, string>> {
  const parsed = parseArguments(args);
  if (!parsed.ok) return parsed;
  const { action, emails, dayCount } = parsed.value;

  if (action === 'revoke') {
    for (const email of emails) {
      if (!(await findUserId(context.db, email))) return createFailure(`No account for ${email}`);
    }
  }

  const nowMs = context.clock.getTimeMs();
  const grant: Entitlement =
    action === 'grant'
      ? {
          status: 'active',
          productId: null,
          expiresAt: dayCount ? nowMs + dayCount * DAY_MS : null,
        }
      : { status: 'expired', productId: null, expiresAt: nowMs };
  const lines: string[] = [];
  for (const email of emails) lines.push(await writeGrant(context, email, grant));
  return createSuccess(lines.join('\n'));
}
