import { currentIncidentIdSetting } from '@wildland/app/src/features/incidents/useIncidents';
import { getMapController } from '@wildland/app/src/features/map/MapController';
import { getRuntime } from '@wildland/app/src/runtime/runtime';
import { navigateToMap } from '@wildland/app/src/ui/navigation';
import type { ReactNode } from 'react';
import { DEMO_INCIDENT_ID } from '../../../demoIncident';
import type { DevDevice } from '../devDevice';
import { TOUR_STEPS, type TourStep } from './tourSteps';

async function startStep(device: DevDevice, step: TourStep): Promise<void> {
  const runtime = await getRuntime(device.services);
  device.network.setIsOnline(true);
  getMapController(runtime).closePanel();
  navigateToMap();
  await runtime.settings.setValue(currentIncidentIdSetting, DEMO_INCIDENT_ID);
  await step.runStep(runtime, device);
}

export function TourSection({ device }: { device: DevDevice }): ReactNode {
  return (
    <section className="tour">
      {TOUR_STEPS.map((step) => (
        <button key={step.title} onClick={() => void startStep(device, step)}>
          <step.icon size={20} />
          <span>
            {step.title}
            <small>{step.hint}</small>
          </span>
        </button>
      ))}
    </section>
  );
}
