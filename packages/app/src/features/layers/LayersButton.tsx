import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useMap } from '../map/useMap';
import { LayersSheet } from './sheet/LayersSheet';

export function LayersButton(): ReactNode {
  const map = useMap();
  return (
    <IconButton
      label="Layers"
      icon={Layers}
      variant="floating"
      onPress={() => map.openPanel(<LayersSheet />)}
    />
  );
}
