import { useCallback, useEffect, useState } from 'react';

type TabLockStatus = 'requesting' | 'held' | 'heldElsewhere';

/**
 * Lets one tab at a time use the database named `storageName`. Each tab keeps the database in
 * memory, so a second one would overwrite the first one's writes.
 */
export function useTabLock(storageName: string): { status: TabLockStatus; takeOver: () => void } {
  const [status, setStatus] = useState<TabLockStatus>('requesting');

  const requestLock = useCallback(
    (options: LockOptions) => {
      navigator.locks
        .request(storageName, options, (lock) => {
          setStatus(lock ? 'held' : 'heldElsewhere');
          // The lock is held until this promise settles, which is until the tab closes.
          return lock && new Promise<never>(() => undefined);
        })
        // Another tab took the lock. Reloading drops this tab's copy of the database.
        .catch(() => location.reload());
    },
    [storageName],
  );

  useEffect(() => requestLock({ ifAvailable: true }), [requestLock]);
  return { status, takeOver: () => requestLock({ steal: true }) };
}
