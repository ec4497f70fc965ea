import { getLocationController } from '@wildland/app/src/features/location/LocationController';
import { getLocationStore } from '@wildland/app/src/features/location/locationStore';
import { getRuntime } from '@wildland/app/src/runtime/runtime';
import type { LocationAccess } from '@wildland/app/src/services/LocationSource';
import type { ReactNode } from 'react';
import type { DevDevice } from '../devDevice';

const FULL_ACCESS: LocationAccess = {
  isServiceEnabled: true,
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
};

const ACCESS_PRESETS: Record<string, Partial<LocationAccess>> = {
  Always: {},
  'While using': { background: 'prompt' },
  'Always denied': { background: 'denied' },
  'Approximate only': { isPrecise: false },
  'Not asked yet': { foreground: 'prompt', background: 'prompt' },
  Denied: { foreground: 'denied', background: 'denied' },
  'Location services off': { isServiceEnabled: false },
};

export function LocationAccessControls({ device }: { device: DevDevice }): ReactNode {
  const { services, locationSource } = device;

  async function applyAccess(presetName: string): Promise<void> {
    locationSource.access = { ...FULL_ACCESS, ...ACCESS_PRESETS[presetName] };
    await getLocationController(await getRuntime(services)).refreshPermissions();
  }

  async function setIsLocked(isLocked: boolean): Promise<void> {
    getLocationStore(await getRuntime(services)).setState({ isForeground: !isLocked });
  }

  return (
    <>
      <label>
        Permission
        <select onChange={({ target }) => void applyAccess(target.value)}>
          {Object.keys(ACCESS_PRESETS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Run location as on a locked phone
        <input type="checkbox" onChange={({ target }) => void setIsLocked(target.checked)} />
      </label>
    </>
  );
}
