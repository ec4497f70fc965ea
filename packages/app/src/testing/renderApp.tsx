import { fireEvent, render, screen } from '@testing-library/react-native';
import type { NewFeature } from '@wildland/core/model/feature';
import type { Role } from '@wildland/core/model/member';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { TestUser } from '../../../../test/support/TestClient';
import { currentIncidentIdSetting } from '../features/incidents/useIncidents';
import { getMapController } from '../features/map/MapController';
import { isOnboardedSetting } from '../features/onboarding/OnboardingGate';
import { getRuntime, type Runtime } from '../runtime/runtime';
import { ServicesContext } from '../runtime/useRuntime';
import { FakeMap } from './FakeMap';
import { createTestServices, server, type TestServices } from './testServices';

export async function renderRoutes(services: TestServices, url: string) {
  // The database and the server update the app at times that a test cannot wrap in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Not `renderRouter`, whose fake timers would stop the database and the network.
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext('./packages/app/routes')} location={url} />
    </ServicesContext>,
  );
  await screen.findAllByRole('button');
}

interface AppOptions {
  url?: string;
  /** Signs in and syncs before the first render. */
  user?: TestUser;
  /** Leaves onboarding for the test to complete. */
  isFirstLaunch?: boolean;
  services?: Partial<TestServices>;
  /** Stores settings or documents before the first render. */
  prepareRuntime?: (runtime: Runtime) => Promise<unknown>;
}

/** Starts the whole app, through its real routes, on a new device. */
export async function renderApp({ url = '/', user, prepareRuntime, ...options }: AppOptions = {}) {
  const map = new FakeMap();
  const services = { ...createTestServices(), ...options.services, MapRenderer: map.Renderer };
  const runtime = await getRuntime(services);
  if (!options.isFirstLaunch) await runtime.settings.setValue(isOnboardedSetting, true);
  if (user) {
    await runtime.session.startSession(user);
    await runtime.sync.requestSync();
  }
  await prepareRuntime?.(runtime);
  // Jest performs no layout.
  getMapController(runtime).state.setState({ size: { width: 390, height: 844 } });

  await renderRoutes(services, url);

  /** Kills the app and starts it again with the same storage. */
  function restartApp(restartUrl = '/') {
    screen.unmount();
    return renderApp({ url: restartUrl, services, isFirstLaunch: options.isFirstLaunch });
  }
  return { services, runtime, map, restartApp };
}

interface IncidentOptions extends Omit<AppOptions, 'user'> {
  role?: Role;
  features?: NewFeature[];
}

/** Starts the app for a member of a new incident, with that incident's map open. */
export async function renderIncidentApp({
  role = 'owner',
  features = [],
  ...options
}: IncidentOptions = {}) {
  const incident = await server.createIncident();
  await server.addFeatures(incident, features);
  const user = role === 'owner' ? incident.owner : await server.addMember(incident, role);
  const app = await renderApp({
    ...options,
    user,
    async prepareRuntime(runtime) {
      await runtime.settings.setValue(currentIncidentIdSetting, incident.id);
      await options.prepareRuntime?.(runtime);
    },
  });
  return { ...app, incident, user };
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
