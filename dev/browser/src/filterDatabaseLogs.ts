import logger from '@nozbe/watermelondb/utils/common/logger';

// WatermelonDB resets a new database while the transaction that read it is still open. LokiJS logs
// this error for the delay, and the reset then succeeds.
const SPURIOUS_ERROR = "Deleting database failed because it's blocked by another connection";

/** Keeps the database's start-up messages out of the terminal, to which Metro copies the console. */
export function filterDatabaseLogs(): void {
  logger.log = () => undefined;
  const logError = console.error;
  console.error = (...args: unknown[]) => {
    if (args[0] !== SPURIOUS_ERROR) logError(...args);
  };
}
