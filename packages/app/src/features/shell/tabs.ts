import BookOpen from 'lucide-react-native/icons/book-open';
import Flame from 'lucide-react-native/icons/flame';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';

export const MAP_ROUTE_NAME = 'index';

/** Without the bottom safe area. */
export const TAB_BAR_HEIGHT = 64;

export const TABS = [
  { routeName: MAP_ROUTE_NAME, label: 'Map', icon: MapIcon },
  { routeName: 'incidents', label: 'Incidents', icon: Flame },
  { routeName: 'guide', label: 'Guide', icon: BookOpen },
  { routeName: 'tools', label: 'Tools', icon: Wrench },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];
