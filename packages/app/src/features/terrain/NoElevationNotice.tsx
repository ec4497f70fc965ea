import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function NoElevationNotice(): ReactNode {
  return (
    <Notice
      icon={Mountain}
      message="No elevation data here. Download this area from Layers when you have signal."
    />
  );
}
