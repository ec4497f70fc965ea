import { COORDINATE_FORMAT_NAMES } from '@wildland/core/coordinates/formatCoordinates';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { CoordinateFormatSection } from '../coordinates/CoordinateFormatSection';
import {
  coordinateFormatSetting,
  northReferenceSetting,
  unitSystemSetting,
} from './displaySettings';
import { SegmentedSetting } from './SegmentedSetting';

const TITLE = 'Coordinates and units';

const UNIT_OPTIONS = [
  { value: 'us', label: 'Feet, chains, acres' },
  { value: 'metric', label: 'Metric' },
] as const;

const NORTH_OPTIONS = [
  { value: 'true', label: 'True north' },
  { value: 'magnetic', label: 'Magnetic north' },
] as const;

/** The Settings tab's summary of `UnitsScreen`. */
export function UnitsRow(): ReactNode {
  const coordinateFormat = useSettingValue(coordinateFormatSetting);
  const unitSystem = useSettingValue(unitSystemSetting);
  const northReference = useSettingValue(northReferenceSetting);
  return (
    <ListRow
      icon={Compass}
      title={TITLE}
      subtitle={joinDetails(
        COORDINATE_FORMAT_NAMES[coordinateFormat],
        unitSystem === 'us' ? 'Feet' : 'Metric',
        northReference === 'true' ? 'True' : 'Magnetic',
      )}
      onPress={() => router.push('/units')}
    />
  );
}

export function UnitsScreen(): ReactNode {
  return (
    <Screen title={TITLE}>
      <CoordinateFormatSection />
      <SegmentedSetting title="Units" setting={unitSystemSetting} options={UNIT_OPTIONS} />
      <SegmentedSetting title="Bearings" setting={northReferenceSetting} options={NORTH_OPTIONS} />
    </Screen>
  );
}
