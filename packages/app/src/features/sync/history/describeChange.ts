import type { FeatureFields } from '@wildland/core/model/feature';
import Move from 'lucide-react-native/icons/move';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { IconComponent } from '../../../ui/Icon';

function listPhrases(
  { geometry }: FeatureFields,
  fieldNames: string[],
  values: Partial<FeatureFields>,
): string[] {
  const phrasesByFieldName = {
    name: values.name ? `renamed “${values.name}”` : 'renamed',
    geometry: geometry.type === 'Point' ? 'moved' : 'reshaped',
    symbolCode: 'symbol changed',
    notes: 'notes edited',
    alertRadiusM: 'alert changed',
    color: 'color changed',
    rotationDeg: 'rotated',
    attributes: 'details edited',
  };
  return Object.entries(phrasesByFieldName).flatMap(([name, phrase]) =>
    fieldNames.includes(name) ? phrase : [],
  );
}

/** Summarizes a change to `feature` that wrote `fieldNames`. `values` holds those that are known. */
export function describeChange(
  feature: FeatureFields,
  fieldNames: string[],
  values: Partial<FeatureFields>,
): { text: string; icon: IconComponent } {
  if (values.deleted) return { text: 'Deleted', icon: Trash };
  if (fieldNames.includes('createdAt')) return { text: 'Added', icon: Plus };
  const text = listPhrases(feature, fieldNames, values).join(', ');
  if (text === '') return { text: 'Restored', icon: RotateCcw };
  return {
    text: text.charAt(0).toUpperCase() + text.slice(1),
    icon: fieldNames.includes('geometry') ? Move : Pencil,
  };
}
