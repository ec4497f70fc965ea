import type { DraftMode } from '@wildland/core/editing/draft';
import { getDrawingSymbolCode, type Drawing } from '@wildland/core/editing/drawing';
import { PLAIN_CATEGORIES } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { findSymbol } from '@wildland/core/symbols/symbolCatalog';
import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Move from 'lucide-react-native/icons/move';
import Plus from 'lucide-react-native/icons/plus';
import type { IconComponent } from '../../../ui/Icon';

export const PLACE_BUTTON = { label: 'Place here', icon: ArrowDownToDot };

const HINTS = {
  touch: {
    add: 'Move the map, then add a point',
    rejoin: 'Draw the new edge, then Join',
    select: 'Aim at a point or edge, or tap it',
    moveVertex: 'Move the map, or drag the point',
    insertVertex: 'Move the map, or drag the point',
    translate: 'The shape follows this point',
  },
  mouse: {
    add: 'Click points, double-click to end',
    rejoin: 'Draw the new edge, then press J where it meets the old one',
    select: 'Drag a point or an edge',
    moveVertex: 'Click where the point goes',
    insertVertex: 'Click where the point goes',
    translate: 'Click where this point goes',
  },
};

export function getHint(mode: DraftMode, inputDevice: keyof typeof HINTS): string {
  const isRejoining = mode.type === 'add' && mode.startIndex !== undefined;
  return HINTS[inputDevice][isRejoining ? 'rejoin' : mode.type];
}

export function getPrimaryButton(
  mode: DraftMode,
  isCrosshairOnEdge: boolean,
): { label: string; icon: IconComponent } {
  if (mode.type === 'add') return { label: 'Add point', icon: Plus };
  if (mode.type !== 'select') return PLACE_BUTTON;
  return isCrosshairOnEdge
    ? { label: 'Insert point', icon: Plus }
    : { label: 'Move point', icon: Move };
}

export function getDrawingTitle(drawing: Drawing): string {
  const { subject, draft } = drawing;
  if (subject.purpose === 'reshape') return getFeatureTitle(subject.original);
  if (subject.purpose === 'measure') return 'Measure';
  return (findSymbol(getDrawingSymbolCode(drawing)) ?? PLAIN_CATEGORIES[draft.shape.kind])
    .shortName;
}
