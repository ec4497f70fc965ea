import { formatCoordinates } from '@wildland/core/coordinates/formatCoordinates';
import type { Position } from '@wildland/core/model/geometry';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Navigation from 'lucide-react-native/icons/navigation';
import { useEffect, useState, type ReactNode } from 'react';
import { useSettingValue } from '../../runtime/useSetting';
import { Button } from '../../ui/Button';
import { FontScaleLimit } from '../../ui/FontScaleLimit';
import { Icon } from '../../ui/Icon';
import { joinDetails } from '../../ui/joinDetails';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { RADIUS, SPACING, TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createStyles } from '../../ui/useTheme';
import { useKeepInView } from '../editor/sheet/useKeepInView';
import { useMarkWaypoint } from '../editor/useMarkWaypoint';
import { useGuideMe } from '../guideMe/useGuideMe';
import { useMap, useMapEvent } from '../map/useMap';
import { READ_ONLY_MESSAGES, useMapContent } from '../map/useMapContent';
import { coordinateFormatSetting } from '../settings/displaySettings';
import { PointTerrainStats } from '../terrain/PointTerrainStats';
import { CopyButton } from './CopyButton';
import { PositionText } from './PositionText';
import { RadioCard } from './RadioCard';
import { useDistanceOrigin } from './useDistanceOrigin';
import { usePositionMarker } from './usePositionMarker';

interface PositionSheetProps {
  position: Position;
  /** A typed position can be anywhere, so the map moves to it. */
  captureMethod: 'drawn' | 'typed';
  /** The name of a place, which a waypoint marked here also takes. */
  name?: string;
  description?: string;
}

/** A position that is not a feature yet: a long press, a place or typed coordinates. */
export function PositionSheet({
  position,
  captureMethod,
  name,
  description,
}: PositionSheetProps): ReactNode {
  const styles = useStyles();
  const map = useMap();
  const origin = useDistanceOrigin();
  const markWaypoint = useMarkWaypoint();
  const guideTo = useGuideMe();
  const { readOnlyReason } = useMapContent();
  const format = useSettingValue(coordinateFormatSetting);
  const [isEnlarged, setIsEnlarged] = useState(false);
  usePositionMarker(position);
  const isTyped = captureMethod === 'typed';
  useEffect(() => {
    if (isTyped) map.showPosition(position);
  }, [map, position, isTyped]);
  useKeepInView({ type: 'Point', coordinates: position }, isTyped);
  useMapEvent('longPress', (pressedPosition) =>
    map.openPanel(<PositionSheet position={pressedPosition} captureMethod="drawn" />),
  );

  const title = name ?? 'Dropped pin';
  const coordinates = formatCoordinates(position, format);
  if (isEnlarged)
    return <RadioCard title={title} position={position} onClose={() => setIsEnlarged(false)} />;

  function markPosition(): void {
    markWaypoint({ position, captureMethod, name });
    map.closePanel();
  }

  return (
    <Sheet
      title={title}
      subtitle={
        joinDetails(
          description,
          origin.name === 'you' && `${origin.formatOffset(position)} of you`,
        ) || undefined
      }
      maxHeightFraction={0.5}
      onClose={map.closePanel}
      footer={
        <Row gap="sm" wrap>
          <CopyButton text={coordinates} />
          <Button
            grow
            variant="accent"
            label="Mark"
            shortcut="M"
            icon={MapPinPlus}
            disabled={readOnlyReason !== null}
            onPress={markPosition}
          />
          <Button
            grow
            label="Guide me"
            shortcut="G"
            icon={Navigation}
            onPress={() => guideTo({ type: 'position', position, name: title })}
          />
        </Row>
      }
    >
      <Touchable
        accessibilityHint="Shows the coordinates in large type"
        onPress={() => setIsEnlarged(true)}
        style={styles.coordinates}
      >
        <PositionText position={position} />
        <Icon icon={Maximize2} color="textMuted" size={18} />
      </Touchable>
      <FontScaleLimit>
        <PointTerrainStats position={position} />
      </FontScaleLimit>
      {readOnlyReason && <Notice message={READ_ONLY_MESSAGES[readOnlyReason]} />}
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  coordinates: {
    minHeight: TARGET_SIZE.primary,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
}));
