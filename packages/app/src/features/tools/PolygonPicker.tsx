import { FlashList } from '@shopify/flash-list';
import type { Feature } from '@wildland/core/model/feature';
import { getPolygons } from '@wildland/core/model/geometry';
import Pentagon from 'lucide-react-native/icons/pentagon';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Divider } from '../../ui/ListGroup';
import { ModalSheet } from '../../ui/ModalSheet';
import { FeatureRow } from '../editor/FeatureRow';
import { useFeatures } from '../map/useFeatures';
import { useMapContent } from '../map/useMapContent';

interface PolygonPickerProps {
  onPick: (polygon: Feature) => void;
  /** Also called after `onPick`. */
  onClose: () => void;
}

/** Lists the open map's polygons, newest first. */
export function PolygonPicker({ onPick, onClose }: PolygonPickerProps): ReactNode {
  const polygons = useFeatures(useMapContent().incidentId)
    ?.filter(({ geometry }) => getPolygons(geometry).length > 0)
    .sort((a, b) => b.createdAt - a.createdAt);
  return (
    <ModalSheet title="Choose a polygon" isScrollable={false} onClose={onClose}>
      <FlashList
        data={polygons}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          polygons && (
            <EmptyState
              isCompact
              icon={Pentagon}
              title="No polygons on this map"
              message="Draw one with the map’s Polygon button."
            />
          )
        }
        renderItem={({ item }) => (
          <FeatureRow
            feature={item}
            onPress={() => {
              onPick(item);
              onClose();
            }}
          />
        )}
      />
    </ModalSheet>
  );
}
