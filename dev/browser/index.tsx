import { defineLocationTask } from '@wildland/app/src/features/location/defineLocationTask';
import { DesktopApp } from '@wildland/desktop/src/DesktopApp';
import { registerRootComponent } from 'expo';
import { signInDemoUser } from '../signInDemoUser';
import { createDevDevice } from './src/devDevice';
import { filterDatabaseLogs } from './src/filterDatabaseLogs';
import { mountDevControls } from './src/panel/mountDevControls';
import { getDeviceName } from './src/phoneFrames';
import { installSimulatedCamera } from './src/simulatedCamera';

async function startDevice(): Promise<void> {
  filterDatabaseLogs();
  const device = createDevDevice(getDeviceName());
  defineLocationTask(device.services);
  installSimulatedCamera();
  if (device.user) await signInDemoUser(device.services, device.user);
  registerRootComponent(() => (
    <DesktopApp services={device.services} storageName={device.storageName} />
  ));
  mountDevControls(device);
}

void startDevice();
