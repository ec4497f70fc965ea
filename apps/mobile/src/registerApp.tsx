import { App } from '@wildland/app/src/App';
import { defineLocationTask } from '@wildland/app/src/features/location/defineLocationTask';
import type { Services } from '@wildland/app/src/services/Services';
import { registerRootComponent } from 'expo';

/** Must be called while the entry module loads. */
export function registerApp(services: Services): void {
  defineLocationTask(services);
  registerRootComponent(() => <App services={services} />);
}
