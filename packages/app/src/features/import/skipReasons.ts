import type { ExclusionReason } from '@wildland/core/formats/import/buildCandidates';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Trash from 'lucide-react-native/icons/trash';

/** Why a feature starts deselected in the preview. */
export type SkipReason = ExclusionReason | 'duplicate';

export const SKIP_DETAILS = {
  duplicate: { icon: Copy, noun: 'duplicate', explanation: 'Already on this map' },
  superseded: { icon: History, noun: 'older version', explanation: 'Since replaced or removed' },
  'flagged-deleted': { icon: Trash, noun: 'deleted feature', explanation: 'Flagged “Delete This”' },
  'zero-position': { icon: MapPinOff, noun: 'unlocated point', explanation: 'Saved at 0°, 0°' },
} satisfies Record<SkipReason, object>;
