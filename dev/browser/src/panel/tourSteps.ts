import { TOOLS } from '@wildland/app/src/features/tools/tools';
import type { Runtime } from '@wildland/app/src/runtime/runtime';
import type { IconComponent } from '@wildland/app/src/ui/Icon';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Camera from 'lucide-react-native/icons/camera';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Moon from 'lucide-react-native/icons/moon';
import QrCode from 'lucide-react-native/icons/qr-code';
import Satellite from 'lucide-react-native/icons/satellite';
import Users from 'lucide-react-native/icons/users';
import { DEMO_INCIDENT_ID } from '../../../demoIncident';
import type { DevDevice } from '../devDevice';
import { openSecondPhone } from '../phoneFrames';
import {
  openPhotos,
  startHandOff,
  toggleLiveFire,
  toggleNightRed,
  walkToSnag,
} from './tourActions';

export interface TourStep {
  title: string;
  hint: string;
  icon: IconComponent;
  /** Called with the app on the demo incident's map. */
  runStep: (runtime: Runtime, device: DevDevice) => void | Promise<void>;
}

export const TOUR_STEPS: TourStep[] = [
  {
    title: 'One map for the crew',
    hint: 'Adds a phone. Tap Mark on either.',
    icon: Users,
    runStep: () => openSecondPhone('crew'),
  },
  {
    title: 'Hand off with no signal',
    hint: 'Crew 7 scans your new spot fire.',
    icon: QrCode,
    runStep: startHandOff,
  },
  {
    title: 'Offline maps',
    hint: 'Download an area, then turn signal off.',
    icon: Download,
    runStep: () => router.push('/offline-maps'),
  },
  {
    title: 'Live fire data',
    hint: 'Perimeter and satellite heat, on or off.',
    icon: Satellite,
    runStep: toggleLiveFire,
  },
  {
    title: 'Briefing map',
    hint: 'Download the PDF, then show it.',
    icon: MapIcon,
    runStep: () => router.push(`/incident/${DEMO_INCIDENT_ID}/pdf-maps`),
  },
  { title: 'Photos', hint: 'What the crew saw at Spot 2.', icon: Camera, runStep: openPhotos },
  {
    title: 'Proximity alert',
    hint: 'Walks you toward the burning snag.',
    icon: BellRing,
    runStep: walkToSnag,
  },
  {
    title: 'Medical report',
    hint: 'The 8-line, with the nearest helispots.',
    icon: TOOLS.medical.icon,
    runStep: () => router.push('/tools/medical'),
  },
  {
    title: 'Weather log',
    hint: 'Today’s readings and their trend.',
    icon: TOOLS.weather.icon,
    runStep: () => router.push('/tools/weather-log'),
  },
  {
    title: 'Escape routes',
    hint: 'Walking time in each direction.',
    icon: TOOLS.escapeRoutes.icon,
    runStep: () => router.push('/tools/escape-routes'),
  },
  {
    title: 'Safety zone',
    hint: 'Try 60 ft flames on Grass clearing.',
    icon: TOOLS.safetyZone.icon,
    runStep: () => router.push('/tools/safety-zone'),
  },
  { title: 'Night red', hint: 'Press again for daylight.', icon: Moon, runStep: toggleNightRed },
];
