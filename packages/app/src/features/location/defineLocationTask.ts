import { getRuntime } from '../../runtime/runtime';
import type { Services } from '../../services/Services';
import { getLocationController } from './LocationController';

/** Must be called while the entry module loads: the system runs the task without mounting React. */
export function defineLocationTask(services: Services): void {
  services.locationSource.background?.defineTask(async (fixes) => {
    const runtime = await getRuntime(services);
    await getLocationController(runtime).handleBackgroundFixes(fixes);
  });
}
