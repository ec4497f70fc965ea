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

/** The sheet's instruction, and the primary button that carries it out. */
interface Prompt {
  hint: string;
  label: string;
  icon: IconComponent;
}

export function getPrompt(mode: DraftMode, isAimedAtEdge: boolean): Prompt {
  switch (mode.type) {
    case 'add': {
      const hint =
        mode.startIndex === undefined
          ? 'Move the map, then add a point'
          : 'Draw the new edge, then Join';
      return { hint, label: 'Add point', icon: Plus };
    }
    case 'select': {
      const button = isAimedAtEdge
        ? { label: 'Insert point', icon: Plus }
        : { label: 'Move point', icon: Move };
      return { hint: 'Aim at a point or edge, or tap it', ...button };
    }
    case 'moveVertex':
    case 'insertVertex':
      return { hint: 'Move the map, or drag the point', ...PLACE_BUTTON };
    case 'translate':
      return { hint: 'The shape follows this point', ...PLACE_BUTTON };
  }
}

export function getDrawingTitle(drawing: Drawing): string {
  const { subject, draft } = drawing;
  if (subject.purpose === 'reshape') return getFeatureTitle(subject.original);
  if (subject.purpose === 'measure') return 'Measure';
  return (findSymbol(getDrawingSymbolCode(drawing)) ?? PLAIN_CATEGORIES[draft.shape.kind])
    .shortName;
}
