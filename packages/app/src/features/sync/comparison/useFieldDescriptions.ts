import { formatCoordinateParts } from '@wildland/core/coordinates/formatCoordinates';
import { getAreaM2, getLengthM } from '@wildland/core/geo/measurements';
import { getDistanceM } from '@wildland/core/geo/sphere';
import { getFeatureKind, type FeatureFields } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { getPaths } from '@wildland/core/model/geometry';
import { formatCount, formatNumber, formatQuantity } from '@wildland/core/units/quantities';
import { dequal as isEqual } from 'dequal/lite';
import { useSettingValue } from '../../../runtime/useSetting';
import { joinDetails } from '../../../ui/joinDetails';
import { useMeasurementFormat } from '../../editor/useMeasurementFormat';
import { coordinateFormatSetting } from '../../settings/displaySettings';

const SUMMARY_FIELD_NAMES: (keyof FeatureFields)[] = ['symbolCode', 'geometry', 'notes'];

export interface FieldDescription {
  name: keyof FeatureFields;
  label: string;
  /** Returns an empty string for a field without a value. */
  formatValue: (fields: FeatureFields) => string;
}

function formatAttributes({ attributes }: FeatureFields): string {
  return Object.entries(attributes)
    .map(([name, value]) => `${name}: ${String(value)}`)
    .join('\n');
}

/** The fields in which `first` and `second` differ; without `second`, those that summarize `first`. */
export function useFieldDescriptions(
  first: FeatureFields,
  second: FeatureFields | undefined,
): FieldDescription[] {
  const { getArea, getLength } = useMeasurementFormat();
  const coordinateFormat = useSettingValue(coordinateFormatSetting);

  function formatGeometry({ geometry, symbolCode }: FeatureFields): string {
    if (geometry.type === 'Point') {
      return formatCoordinateParts(geometry.coordinates, coordinateFormat).join('\n');
    }
    const kind = getFeatureKind({ geometry });
    if (kind === 'polygon') return formatQuantity(getArea(getAreaM2(geometry)));
    if (kind === 'line') return formatQuantity(getLength(getLengthM(geometry), symbolCode));
    return formatCount(getPaths(geometry).length, 'point');
  }

  function formatAlert({ alertRadiusM }: FeatureFields): string {
    if (alertRadiusM === null) return '';
    return alertRadiusM === 0 ? 'On entry' : formatQuantity(getLength(alertRadiusM));
  }

  function getGeometryLabel(): string {
    if (first.geometry.type !== 'Point') return 'Shape';
    if (second?.geometry.type !== 'Point') return 'Position';
    const distanceM = getDistanceM(first.geometry.coordinates, second.geometry.coordinates);
    return joinDetails('Position', `${formatQuantity(getLength(distanceM))} apart`);
  }

  const descriptions: FieldDescription[] = [
    {
      name: 'deleted',
      label: 'Status',
      formatValue: ({ deleted }) => (deleted ? 'Deleted' : 'On the map'),
    },
    { name: 'name', label: 'Name', formatValue: ({ name }) => name },
    {
      name: 'symbolCode',
      label: 'Symbol',
      formatValue: (fields) => getFeatureCategory(fields).name,
    },
    { name: 'geometry', label: getGeometryLabel(), formatValue: formatGeometry },
    { name: 'notes', label: 'Notes', formatValue: ({ notes }) => notes },
    { name: 'alertRadiusM', label: 'Alert', formatValue: formatAlert },
    { name: 'color', label: 'Color', formatValue: ({ color }) => color },
    {
      name: 'rotationDeg',
      label: 'Rotation',
      formatValue: ({ rotationDeg }) => `${formatNumber(rotationDeg)}°`,
    },
    { name: 'attributes', label: 'From the file', formatValue: formatAttributes },
  ];
  return descriptions.filter(({ name, formatValue }) =>
    second
      ? !isEqual(first[name], second[name])
      : SUMMARY_FIELD_NAMES.includes(name) && formatValue(first) !== '',
  );
}
