import { findSymbolByName } from '@wildland/core/symbols/symbolCatalog';
import Binoculars from 'lucide-react-native/icons/binoculars';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Navigation from 'lucide-react-native/icons/navigation';
import Radio from 'lucide-react-native/icons/radio';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/ListGroup';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/themes';
import { SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/useTheme';
import { SymbolIcon } from '../symbols/SymbolIcon';
import { SceneFrame, SceneLabel, SceneMarker } from './SceneFrame';

const FIRE_PATH =
  'M104 2L88 5l-5 5-9-1-6 6-7 1-1 7-6 4 3 6-3 6 5 5 1 7 7 2 3 6 8-1 5 5 7-3 6 3 9-2Z';
const ROUTE_PATH = 'M46 44C42 52 36 50 33 58S26 68 20 74';

function FirePerimeter(): ReactNode {
  const { danger } = useColors();
  return (
    <Path d={FIRE_PATH} fill={danger} fillOpacity={0.18} stroke={danger} strokeLinejoin="round" />
  );
}

function DottedLine({ path }: { path: string }): ReactNode {
  return (
    <Path
      d={path}
      fill="none"
      stroke={useColors().primary}
      strokeWidth={1.4}
      strokeDasharray="0.1 3"
      strokeLinecap="round"
    />
  );
}

function PositionDot({ x, y, color }: { x: number; y: number; color: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <>
      <Circle cx={x} cy={y} r={6} fill={colors[color]} fillOpacity={0.2} />
      <Circle cx={x} cy={y} r={2.6} fill={colors[color]} stroke={colors.surface} />
    </>
  );
}

function SymbolMarker({ name, x, y }: { name: string; x: number; y: number }): ReactNode {
  const symbol = findSymbolByName(name, 'point');
  return (
    <SceneMarker x={x} y={y}>
      {symbol && <SymbolIcon symbol={symbol} size={44} />}
    </SceneMarker>
  );
}

export function SharedMapScene(): ReactNode {
  const shapes = (
    <>
      <FirePerimeter />
      <DottedLine path={ROUTE_PATH} />
      <PositionDot x={46} y={44} color="primary" />
      <PositionDot x={72} y={70} color="primary" />
    </>
  );
  return (
    <SceneFrame shapes={shapes}>
      <SymbolMarker name="Safety Zone" x={18} y={78} />
      <SymbolMarker name="Lookout" x={16} y={13} />
      <SceneMarker x={29} y={31}>
        <SceneLabel icon={Radio} text="CREW 7 · now" />
      </SceneMarker>
      <SceneMarker x={68} y={84}>
        <SceneLabel icon={Radio} text="E-341 · 3 min" />
      </SceneMarker>
    </SceneFrame>
  );
}

export function OfflineScene(): ReactNode {
  return (
    <SceneFrame shapes={<DottedLine path="M30 20C30 38 66 32 66 50S34 62 34 80" />}>
      <SceneMarker x={34} y={19}>
        <SceneLabel icon={CloudOff} text="No signal" color="textMuted" />
      </SceneMarker>
      <SceneMarker x={62} y={50}>
        <SceneLabel icon={CloudUpload} text="Saved · 3 to send" color="warning" />
      </SceneMarker>
      <SceneMarker x={38} y={81}>
        <SceneLabel icon={CircleCheck} text="Synced just now" />
      </SceneMarker>
      <SymbolMarker name="Spot Fire" x={80} y={22} />
      <SymbolMarker name="Hazard Tree" x={15} y={50} />
      <SymbolMarker name="Camp" x={84} y={78} />
    </SceneFrame>
  );
}

const GUIDE_ROWS = [
  { icon: Binoculars, text: 'Lookouts' },
  { icon: Radio, text: 'Communications' },
  { icon: Route, text: 'Escape routes' },
  { icon: ShieldCheck, text: 'Safety zones' },
];

export function GuideScene(): ReactNode {
  return (
    <SceneFrame>
      <SceneMarker x={50} y={50}>
        <Card variant="floating" style={styles.guidePage}>
          <Row gap="sm">
            <Icon icon={BookOpen} color="primary" />
            <Text variant="sheetTitle" allowFontScaling={false}>
              Pocket guide
            </Text>
          </Row>
          <Divider />
          {GUIDE_ROWS.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <Icon icon={icon} color="primary" size={20} />
              <Text variant="rowTitle" allowFontScaling={false}>
                {text}
              </Text>
            </Row>
          ))}
        </Card>
      </SceneMarker>
    </SceneFrame>
  );
}

export function LocationScene(): ReactNode {
  const { ownLocation } = useColors();
  const shapes = (
    <>
      <FirePerimeter />
      <Circle cx={40} cy={50} r={24} fill={ownLocation} fillOpacity={0.08} />
      <Circle cx={40} cy={50} r={14} fill={ownLocation} fillOpacity={0.1} />
      <DottedLine path="M40 50L20 78" />
      <PositionDot x={40} y={50} color="ownLocation" />
    </>
  );
  return (
    <SceneFrame shapes={shapes}>
      <SymbolMarker name="Safety Zone" x={18} y={80} />
      <SceneMarker x={62} y={81}>
        <SceneLabel icon={Navigation} text="640 ft · 216° T" />
      </SceneMarker>
    </SceneFrame>
  );
}

const styles = StyleSheet.create({
  guidePage: { gap: SPACING.sm, padding: 20, transform: [{ rotate: '-3deg' }] },
});
