import { router } from 'expo-router';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Radius from 'lucide-react-native/icons/radius';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import type { IconComponent } from '../../ui/Icon';
import type { MapAction } from '../map/moreActions';

export interface Tool {
  title: string;
  icon: IconComponent;
  path: string;
  guideSectionId: string;
  /** The button in the guide section that opens the tool. */
  actionLabel: string;
}

export const TOOLS = {
  medical: {
    title: 'Medical Incident Report',
    icon: HeartPulse,
    path: '/tools/medical',
    guideSectionId: 'medical-incident-report',
    actionLabel: 'Fill in the report',
  },
  sizeUp: {
    title: 'Size-up report',
    icon: Binoculars,
    path: '/tools/size-up',
    guideSectionId: 'sizeup-report',
    actionLabel: 'Fill in a size-up',
  },
  weather: {
    title: 'Weather',
    icon: ThermometerSun,
    path: '/tools/weather',
    guideSectionId: 'probability-of-ignition',
    actionLabel: 'Calculate from your readings',
  },
  safetyZone: {
    title: 'Safety zone',
    icon: Radius,
    path: '/tools/safety-zone',
    guideSectionId: 'safety-zones',
    actionLabel: 'Size a safety zone',
  },
  escapeRoutes: {
    title: 'Escape routes',
    icon: Footprints,
    path: '/tools/escape-routes',
    guideSectionId: 'lces',
    actionLabel: 'Time your escape routes',
  },
} satisfies Record<string, Tool>;

export function openWeatherLog(): void {
  router.push('/tools/weather-log');
}

export const MEDICAL_ACTION: MapAction = {
  label: 'Medical',
  icon: TOOLS.medical.icon,
  color: 'danger',
  onPress: () => router.navigate(TOOLS.medical.path),
};
