import type { ReactNode } from 'react';
import type { DevDevice } from '../devDevice';
import { openSecondPhone } from '../phoneFrames';

const DEVICES = [
  { name: 'division', label: 'Owner' },
  { name: 'crew', label: 'Editor' },
  { name: 'medic', label: 'Viewer' },
  { name: 'engine', label: 'Not a member' },
  { name: 'new', label: 'Fresh install' },
];

export function DeviceSection({ device }: { device: DevDevice }): ReactNode {
  return (
    <section>
      <h2>Second phone</h2>
      {DEVICES.filter(({ name }) => name !== device.name).map(({ name, label }) => (
        <button key={name} onClick={() => openSecondPhone(name)}>
          {label}
        </button>
      ))}
      <p>Each has its own storage, and a camera that sees the other phone’s QR codes.</p>
    </section>
  );
}
