import { openDataLayer, type DataLayer } from '../data/dataLayer';
import type { Services } from '../services/Services';

/** The app's long-lived objects. Screens and the background task share one instance. */
export interface Runtime extends DataLayer {
  services: Services;
}

const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

/** Opens the runtime for `services` on first use. After a failure, the next call tries again. */
export function getRuntime(services: Services): Promise<Runtime> {
  let runtime = runtimesByServices.get(services);
  if (!runtime) {
    runtime = openDataLayer(services).then((dataLayer) => ({ ...dataLayer, services }));
    runtime.catch(() => runtimesByServices.delete(services));
    runtimesByServices.set(services, runtime);
  }
  return runtime;
}

/** Returns a getter for a feature's own long-lived object, created on first use for each runtime. */
export function memoizePerRuntime<Value extends object>(
  createValue: (runtime: Runtime) => Value,
): (runtime: Runtime) => Value {
  const valuesByRuntime = new WeakMap<Runtime, Value>();
  return (runtime) => {
    const value = valuesByRuntime.get(runtime) ?? createValue(runtime);
    valuesByRuntime.set(runtime, value);
    return value;
  };
}
