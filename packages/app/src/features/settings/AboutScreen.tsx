import { APP_NAME } from '@wildland/core/api/appLinks';
import { POSITION_RETENTION_MS } from '@wildland/core/location/livePosition';
import { DELETION_RETENTION_MS } from '@wildland/core/sync/retention';
import { TILE_SETS } from '@wildland/core/tiles/baseMaps';
import { DAY_MS, HOUR_MS } from '@wildland/core/time/durations';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import Flame from 'lucide-react-native/icons/flame';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Illustration } from '../../ui/Illustration';
import { joinDetails } from '../../ui/joinDetails';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { guide, GUIDE_SOURCE_LABEL } from '../guide/bundledGuide';

const LOCATION_DATA_ROWS = [
  {
    icon: Radio,
    title: 'Shared position',
    subtitle: `Sent only while sharing is on, to that incident’s members. The server keeps only the latest one, for ${POSITION_RETENTION_MS / HOUR_MS} hours or until you turn sharing off.`,
  },
  {
    icon: MapPinned,
    title: 'Waypoints and tracks that you save',
    subtitle: `Synced with their map. The server erases one, with its history, ${DELETION_RETENTION_MS / DAY_MS} days after it is deleted.`,
  },
  {
    icon: Smartphone,
    title: 'Proximity alerts, guide-me and search',
    subtitle: 'These run on this device and send nothing.',
  },
  {
    icon: Cloud,
    title: 'Maps, live fires and weather warnings',
    subtitle:
      'Loading these tells the server and their provider which area you are viewing or are in.',
  },
];

const CREDITS = [
  {
    title: 'Pocket guide and map symbols',
    subtitle:
      'Based on publications of the National Wildfire Coordinating Group, which does not endorse this app',
  },
  {
    title: 'Maps and terrain',
    subtitle: [...new Set(Object.values(TILE_SETS).map(({ attribution }) => attribution))].join(
      '\n',
    ),
  },
  {
    title: 'Live fires and weather',
    subtitle: 'NIFC / WFIGS, NASA FIRMS, National Weather Service',
  },
  { title: 'Place names', subtitle: 'USGS GNIS, Natural Resources Canada, GeoNames (CC BY 4.0)' },
];

export function AboutScreen(): ReactNode {
  return (
    <Screen title="About">
      <Column align="center" gap="md">
        <Illustration icon={Flame} size={120} />
        <Text variant="sheetTitle">{APP_NAME}</Text>
      </Column>
      <ListGroup>
        <ListRow title="Version" value={Constants.expoConfig?.version} />
        <ListRow
          title={joinDetails('Pocket guide', guide.edition)}
          subtitle={GUIDE_SOURCE_LABEL}
          onPress={() => router.push('/guide/about')}
        />
      </ListGroup>
      <Section title="Your location data">
        <ListGroup>
          {LOCATION_DATA_ROWS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
      </Section>
      <Section title="Data credits">
        <ListGroup>
          {CREDITS.map((credit) => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
