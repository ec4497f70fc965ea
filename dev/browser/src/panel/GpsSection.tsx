import { getMapController } from '@wildland/app/src/features/map/MapController';
import { getRuntime } from '@wildland/app/src/runtime/runtime';
import type { Position } from '@wildland/core/model/geometry';
import { useState, type ReactNode } from 'react';
import { NEAR_SNAG_POSITION } from '../../../server/seed/demoFeatures';
import { findDemoRoute } from '../../../server/seed/demoRoutes';
import type { DevDevice } from '../devDevice';
import { LocationAccessControls } from './LocationAccessControls';

const ROUTES = [
  { label: 'Walk to the snag', route: [NEAR_SNAG_POSITION] },
  { label: 'Walk the escape route', route: findDemoRoute('Div A escape route') },
  { label: 'Walk the perimeter', route: findDemoRoute('Granite Creek perimeter') },
];

const SPEEDS = [
  { label: 'Hiking', speedMps: 1.4 },
  { label: 'UTV', speedMps: 8 },
  { label: 'Helicopter', speedMps: 40 },
];

export function GpsSection({ device }: { device: DevDevice }): ReactNode {
  const { services, locationSource } = device;
  const [speedMps, setSpeedMps] = useState(8);

  async function readMapCenter(): Promise<Position> {
    return getMapController(await getRuntime(services)).state.getState().camera.center;
  }

  function walkAlong(route: Position[]): void {
    const { lastFix } = locationSource;
    if (lastFix) locationSource.walkRoute([lastFix.position, ...route], speedMps);
  }

  return (
    <section>
      <h2>GPS</h2>
      <button
        onClick={() => void readMapCenter().then((center) => locationSource.walkRoute([center]))}
      >
        Jump to map center
      </button>
      <button onClick={() => void readMapCenter().then((center) => walkAlong([center]))}>
        Walk to map center
      </button>
      {ROUTES.map(({ label, route }) => (
        <button key={label} onClick={() => walkAlong(route)}>
          {label}
        </button>
      ))}
      <button onClick={() => walkAlong([])}>Stand still</button>
      <button onClick={() => locationSource.stopFixes()}>Lose GPS</button>
      <button
        onClick={() =>
          locationSource.setCompassReading({ magneticHeadingDeg: 0, needsCalibration: true })
        }
      >
        Disturb compass
      </button>
      <label>
        Speed
        <select value={speedMps} onChange={({ target }) => setSpeedMps(Number(target.value))}>
          {SPEEDS.map((speed) => (
            <option key={speed.label} value={speed.speedMps}>
              {speed.label}
            </option>
          ))}
        </select>
      </label>
      <LocationAccessControls device={device} />
    </section>
  );
}
