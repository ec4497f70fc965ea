import type { Clock } from './clock';

/** Runs `operation` with a signal that aborts after `timeoutMs`, or when `signal` does. */
export async function runWithTimeout<Value>(
  { clock, timeoutMs, signal }: { clock: Clock; timeoutMs: number; signal?: AbortSignal },
  operation: (signal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  const abortOperation = (): void => controller.abort();
  const cancelTimeout = clock.setTimer(abortOperation, timeoutMs);
  signal?.addEventListener('abort', abortOperation);
  if (signal?.aborted) abortOperation();
  try {
    return await operation(controller.signal);
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortOperation);
  }
}
