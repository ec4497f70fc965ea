import { defineSetting } from '@wildland/app/src/data/SettingsStore';
import { currentIncidentIdSetting } from '@wildland/app/src/features/incidents/useIncidents';
import { backgroundChoiceSetting } from '@wildland/app/src/features/location/locationSettings';
import { isOnboardedSetting } from '@wildland/app/src/features/onboarding/OnboardingGate';
import { getRuntime } from '@wildland/app/src/runtime/runtime';
import type { Services } from '@wildland/app/src/services/Services';
import { passwordSignInEndpoint } from '@wildland/core/api/authEndpoints';
import * as v from 'valibot';
import { DEMO_INCIDENT_ID, type DemoUser } from './demoIncident';
import { seedDemoWeather } from './seedDemoWeather';

const hasSignedInSetting = defineSetting('dev.hasSignedIn', v.boolean(), false);

/** On a device's first start, signs in as `user` and opens the demo incident. */
export async function signInDemoUser(
  services: Services,
  { email, password }: DemoUser,
): Promise<void> {
  const { api, session, settings, sync } = await getRuntime(services);
  if (settings.getValue(hasSignedInSetting)) return;

  const result = await api.callEndpoint(passwordSignInEndpoint, { email, password });
  if (!result.ok) {
    console.warn(`Signing in as ${email} failed: ${result.error}`);
    return;
  }
  await session.startSession(result.value);
  await sync.requestSync();
  await settings.setValue(currentIncidentIdSetting, DEMO_INCIDENT_ID);
  await settings.setValue(isOnboardedSetting, true);
  // Otherwise the demo's proximity alert opens the map with a request for background location.
  await settings.setValue(backgroundChoiceSetting, 'declined');
  await seedDemoWeather(services);
  await settings.setValue(hasSignedInSetting, true);
}
