import { defineLocationTask } from '@wildland/app/src/features/location/defineLocationTask';
import { DesktopApp } from '@wildland/desktop/src/DesktopApp';
import { registerRootComponent } from 'expo';
import { signInDemoUser } from '../signInDemoUser';
import { createDevDevice } from './src/devDevice';
import { mountDevPanel } from './src/DevPanel';

async function startDevice(): Promise<void> {
  const device = createDevDevice(
    new URLSearchParams(parent.location.search).get('device') ?? 'division',
  );
  defineLocationTask(device.services);
  mountDevPanel(device);
  if (device.user) await signInDemoUser(device.services, device.user);
  registerRootComponent(() => (
    <DesktopApp services={device.services} storageName={device.storageName} />
  ));
}

// The app runs in a phone-sized frame of public/device.html, which has the panel beside it.
if (window === parent)
  location.replace(`/device.html#${location.href.slice(location.origin.length)}`);
else void startDevice();
