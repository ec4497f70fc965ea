import { waitFor } from '@testing-library/react-native';
import type { LocationFix } from '@wildland/core/location/locationFix';
import { getOffsetPosition } from '@wildland/core/testing/locationFactories';
import { AppState, type AppStateStatus } from 'react-native';
import type { Runtime } from '../../../runtime/runtime';
import type { TestServices } from '../../../testing/testServices';
import { getLocationStore } from '../locationStore';

/** Delivers a fix at an offset from `ORIGIN`, and waits until the app has received it. */
export async function moveDevice(
  { services, runtime }: { services: TestServices; runtime: Runtime },
  {
    eastM = 0,
    northM = 0,
    ...overrides
  }: { eastM?: number; northM?: number } & Partial<LocationFix> = {},
) {
  const position = getOffsetPosition(eastM, northM);
  await services.locationSource.setPosition(position, overrides);
  await waitFor(() => expect(getLocationStore(runtime).getState().fix?.position).toBe(position));
}

/** Calls the listeners that are subscribed to React Native's Jest mock of `AppState`. */
export function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  for (const [index, [type, listener]] of calls.entries()) {
    const isRemoved = results[index]?.value.remove.mock.calls.length > 0;
    if (type === 'change' && !isRemoved) listener(appState);
  }
}
