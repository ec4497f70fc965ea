import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/IconButton';
import { useMap } from '../map/useMap';
import { SearchSheet } from './SearchSheet';

export function SearchButton(): ReactNode {
  const map = useMap();
  return (
    <IconButton
      label="Search the map"
      shortcut="/"
      variant="floating"
      icon={Search}
      onPress={() => map.openPanel(<SearchSheet />)}
    />
  );
}
