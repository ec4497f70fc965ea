import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import type { DevDevice } from './devDevice';
import { DeviceSection } from './DeviceSection';
import { EntitlementSection } from './EntitlementSection';
import { GpsSection } from './GpsSection';
import { InboxSection } from './InboxSection';

function DevPanel({ device }: { device: DevDevice }): ReactNode {
  return (
    <>
      <h1>Development panel</h1>
      <DeviceSection device={device} />
      <GpsSection device={device} />
      <EntitlementSection services={device.services} />
      <InboxSection apiUrl={device.services.apiUrl} />
    </>
  );
}

/** Renders the panel into the page around the app's frame, replacing that of an earlier start. */
export function mountDevPanel(device: DevDevice): void {
  const container = parent.document.createElement('div');
  parent.document.getElementById('dev-panel')?.replaceChildren(container);
  createRoot(container).render(<DevPanel device={device} />);
}
