import type { Runtime } from '../../runtime/runtime';
import type { SystemNotification } from '../../services/Notifier';
import { getLocationStore } from './locationStore';

/** Posts `notification` and, in the foreground, where an alert's notification is silent, plays its sound. */
export async function announceEvent(
  runtime: Runtime,
  notification: SystemNotification,
): Promise<void> {
  const { notifier } = runtime.services;
  const { isForeground } = getLocationStore(runtime).getState();
  // Either can be refused, as a browser does with audio before the first click.
  await Promise.allSettled([
    notifier.showNotification(notification),
    ...(isForeground && notification.kind !== 'status'
      ? [notifier.playSound(notification.kind)]
      : []),
  ]);
}
