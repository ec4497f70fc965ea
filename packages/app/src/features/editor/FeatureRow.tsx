import { getAreaM2, getLengthM } from '@wildland/core/geo/measurements';
import { getFeatureKind, type Feature } from '@wildland/core/model/feature';
import { getFeatureCategory } from '@wildland/core/model/featureCategory';
import { getFeatureTitle } from '@wildland/core/model/featureNames';
import { formatQuantity } from '@wildland/core/units/quantities';
import type { ReactNode } from 'react';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { joinDetails } from '../../ui/joinDetails';
import { ListRow } from '../../ui/ListRow';
import { FeatureIcon } from '../symbols/FeatureIcon';
import { useMeasurementFormat } from './useMeasurementFormat';

interface FeatureRowProps {
  feature: Feature;
  value?: string;
  isHidden?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function FeatureRow({
  feature,
  value,
  isHidden,
  isChecked,
  onPress,
}: FeatureRowProps): ReactNode {
  const { getArea, getLength } = useMeasurementFormat();
  const kind = getFeatureKind(feature);
  const subtitle = joinDetails(
    getFeatureCategory(feature).shortName,
    kind === 'line' && formatQuantity(getLength(getLengthM(feature.geometry), feature.symbolCode)),
    kind === 'polygon' && formatQuantity(getArea(getAreaM2(feature.geometry))),
    isHidden && 'Hidden',
  );
  const rowProps = {
    title: getFeatureTitle(feature),
    subtitle,
    value,
    leading: <FeatureIcon feature={feature} />,
    onPress,
  };
  return isChecked === undefined ? (
    <ListRow {...rowProps} trailing={null} />
  ) : (
    <ChoiceRow {...rowProps} role="checkbox" isChecked={isChecked} />
  );
}
