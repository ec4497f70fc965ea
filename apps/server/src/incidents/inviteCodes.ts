import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@wildland/core/model/inviteCode';
import type { Database } from '../db/database';
import { publishIncidentChanged } from '../realtime/events';
import { reserveSequences } from '../sync/scopes';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Gives the incident a new code inside `transaction`, and returns it. */
export async function replaceInviteCode(
  transaction: Database,
  incidentId: string,
): Promise<string> {
  const inviteCode = generateInviteCode();
  await transaction
    .updateTable('incidents')
    .set({ inviteCode, sequence: await reserveSequences(transaction, incidentId, 1) })
    .where('incidentId', '=', incidentId)
    .execute();
  await publishIncidentChanged(transaction, incidentId);
  return inviteCode;
}
