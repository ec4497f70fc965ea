import { useState, type ReactNode } from 'react';
import type { DevDevice } from '../devDevice';
import { DeviceSection } from './DeviceSection';
import { EntitlementSection } from './EntitlementSection';
import { GpsSection } from './GpsSection';
import { InboxSection } from './InboxSection';
import { TourSection } from './TourSection';

export function DevPanel({ device }: { device: DevDevice }): ReactNode {
  // The tour edits the demo incident, and uses the crew's device as its second phone.
  const hasTour = device.user?.role === 'owner';
  const [isTourOpen, setIsTourOpen] = useState(hasTour);
  return (
    <>
      {hasTour && (
        <nav>
          <button aria-pressed={isTourOpen} onClick={() => setIsTourOpen(true)}>
            Try it
          </button>
          <button aria-pressed={!isTourOpen} onClick={() => setIsTourOpen(false)}>
            Simulator
          </button>
        </nav>
      )}
      {isTourOpen && <TourSection device={device} />}
      <div hidden={isTourOpen}>
        <GpsSection device={device} />
        <DeviceSection device={device} />
        <EntitlementSection services={device.services} />
        <InboxSection apiUrl={device.services.apiUrl} />
      </div>
    </>
  );
}
