import { registerRootComponent } from 'expo';
import { DesktopApp } from './src/DesktopApp';
import { createDesktopServices } from './src/desktopServices';

const STORAGE_NAME = 'wildland';

// The backend serves the desktop app, so both have the same origin.
const services = createDesktopServices({ apiUrl: location.origin, storageName: STORAGE_NAME });

void navigator.serviceWorker.register('/service-worker.js');
// Without this, the browser may evict unsent edits when the disk fills.
void navigator.storage.persist();

registerRootComponent(() => <DesktopApp services={services} storageName={STORAGE_NAME} />);
