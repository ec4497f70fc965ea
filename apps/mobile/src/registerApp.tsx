import { App } from '@wildland/app/src/App';
import type { Services } from '@wildland/app/src/services/Services';
import { registerRootComponent } from 'expo';

/** Must be called while the entry module loads. */
export function registerApp(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
