import type { Services } from '@wildland/app/src/services/Services';
import { createDesktopServices } from '@wildland/desktop/src/desktopServices';
import { DEMO_USERS, type DemoUser } from '../../demoIncident';
import { createFakePurchases } from '../../fakePurchases';
import { SimulatedLocationSource } from '../../SimulatedLocationSource';
import { SwitchableNetwork } from '../../SwitchableNetwork';
import { isolateFiles } from './isolateFiles';

export interface DevDevice {
  name: string;
  storageName: string;
  /** Undefined for a device that starts signed out. */
  user: DemoUser | undefined;
  services: Services;
  network: SwitchableNetwork;
  locationSource: SimulatedLocationSource;
}

/** The desktop's services with storage of their own, and the fakes that the panel controls. */
export function createDevDevice(name: string): DevDevice {
  const storageName = `wildland-dev-${name}`;
  const user = new Map(Object.entries(DEMO_USERS)).get(name);
  const desktopServices = createDesktopServices({
    apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
    storageName,
  });

  // The switch keeps its position when the app restarts, as airplane mode does.
  const network = new SwitchableNetwork(desktopServices.network);
  network.setIsOnline(sessionStorage.getItem(storageName) !== 'offline');
  network.state.subscribe(({ isOnline }) =>
    sessionStorage.setItem(storageName, isOnline ? 'online' : 'offline'),
  );

  const locationSource = new SimulatedLocationSource(desktopServices.clock);
  locationSource.access.background = 'granted';
  locationSource.walkRoute([(user ?? DEMO_USERS.engine).startPosition]);

  const services: Services = {
    ...desktopServices,
    ...isolateFiles(desktopServices, storageName),
    createPurchases: createFakePurchases,
    locationSource,
    network,
  };
  return { name, storageName, user, services, network, locationSource };
}
