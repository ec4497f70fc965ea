import type { LocalAttachment } from '../../../data/attachmentCollection';
import type { Runtime } from '../../../runtime/runtime';

/**
 * The input of one step. A step makes at most one request, and resolves to the index of the next
 * chunk, or to undefined when the transfer has ended. It rejects on a failure that a retry can fix.
 */
export interface Transfer {
  runtime: Runtime;
  attachment: LocalAttachment;
  /** The result of the previous step; undefined for the first. */
  chunkIndex: number | undefined;
  signal: AbortSignal;
}

export class RequestError extends Error {
  constructor(code: string) {
    super(`Attachment request failed with code ${code}`);
  }
}
