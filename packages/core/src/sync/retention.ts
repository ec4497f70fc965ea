import { DAY_MS } from '../time/durations';

/** How long a deleted feature or incident keeps its content and history. */
export const DELETION_RETENTION_MS = 30 * DAY_MS;
