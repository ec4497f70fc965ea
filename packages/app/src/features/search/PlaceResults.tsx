import { GAZETTEER_CREDIT, type Place } from '@wildland/core/places/placeSearch';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Tent from 'lucide-react-native/icons/tent';
import Droplet from 'lucide-react-native/icons/droplet';
import type { ReactNode } from 'react';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { PositionSheet } from '../coordinates/PositionSheet';
import type { DistanceOrigin } from '../coordinates/useDistanceOrigin';
import { useMap } from '../map/useMap';
import { ResultSection } from './ResultSection';

const CATEGORY_ICONS: [categoryPattern: RegExp, icon: IconComponent][] = [
  [/Summit|Ridge|Range|Cliff|Pillar|Gap|Mount|Peak|Hill/, Mountain],
  [/Stream|Creek|River|Lake|Reservoir|Spring|Falls|Canal|Bay/, Droplet],
  [/Camp|Recreation|Park/, Tent],
  [/Populated|City|Town|Village|Community/, House],
];

function PlaceRow({ place, origin }: { place: Place; origin: DistanceOrigin }): ReactNode {
  const map = useMap();
  const { formatted, lat, lon, category = '' } = place;
  // The last two parts are the region and the country; the name can contain commas itself.
  const parts = formatted.split(', ');
  const name = parts.slice(0, -2).join(', ');
  const description = joinDetails(category, parts.at(-2));
  const icon = CATEGORY_ICONS.find(([pattern]) => pattern.test(category))?.[1] ?? MapPin;
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={name}
      subtitle={description}
      value={origin.formatOffset([lon, lat])}
      trailing={null}
      onPress={() =>
        map.openPanel(
          <PositionSheet
            position={[lon, lat]}
            captureMethod="typed"
            name={name}
            description={description}
          />,
        )
      }
    />
  );
}

export function PlaceResults({
  places,
  origin,
}: {
  places: Place[];
  origin: DistanceOrigin;
}): ReactNode {
  return (
    <ResultSection title="Places" origin={origin} footnote={GAZETTEER_CREDIT}>
      {places.map((place) => (
        <PlaceRow key={JSON.stringify(place)} place={place} origin={origin} />
      ))}
    </ResultSection>
  );
}
