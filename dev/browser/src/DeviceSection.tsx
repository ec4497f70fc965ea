import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DevDevice } from './devDevice';

const DEVICE_LINKS = [
  { name: 'division', label: 'Owner' },
  { name: 'crew', label: 'Second device' },
  { name: 'medic', label: 'Viewer' },
  { name: 'engine', label: 'Not a member' },
  { name: 'new', label: 'Fresh install' },
];

export function DeviceSection({ device }: { device: DevDevice }): ReactNode {
  const { isOnline } = useStore(device.network.state);
  return (
    <>
      <section>
        <h2>This device</h2>
        <label>
          <input
            type="checkbox"
            checked={isOnline}
            onChange={() => device.network.setIsOnline(!isOnline)}
          />
          Network on
        </label>
        <label>
          <input type="checkbox" id="desktop-size" />
          Desktop size
        </label>
        <button onClick={() => location.reload()}>Restart app</button>
      </section>
      <section>
        <h2>Devices</h2>
        <p>Each opens in a new tab, with storage of its own.</p>
        {DEVICE_LINKS.map(({ name, label }) => (
          <a
            key={name}
            href={`/device.html?device=${name}`}
            target="_blank"
            aria-current={name === device.name}
          >
            {label}
          </a>
        ))}
      </section>
    </>
  );
}
