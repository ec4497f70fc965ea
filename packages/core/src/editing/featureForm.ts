import * as v from 'valibot';
import {
  featureFieldsSchema,
  getFeatureKind,
  type Feature,
  type FeatureFields,
} from '../model/feature';
import { buildDecimalSchema } from '../units/decimalSchema';
import { METERS_PER_FOOT, type UnitSystem } from '../units/quantities';

export const ALERT_RADIUS_UNITS: Record<UnitSystem, string> = { us: 'ft', metric: 'm' };

const METERS_PER_UNIT: Record<UnitSystem, number> = { us: METERS_PER_FOOT, metric: 1 };
const RADIUS_MESSAGES: Record<UnitSystem, string> = {
  us: 'Enter a radius from 33 to 16,404 ft.',
  metric: 'Enter a radius from 10 to 5,000 m.',
};

type DescriptiveFields = Pick<FeatureFields, 'name' | 'notes' | 'color' | 'symbolCode'>;

export interface FeatureFormValues extends DescriptiveFields {
  /** In feet or meters; empty for no alert. */
  alertRadius: string;
}

export type FeatureFormOutput = DescriptiveFields & Pick<FeatureFields, 'alertRadiusM'>;

/** Converts feet or meters to the whole meters that are stored. */
export function convertToAlertRadiusM(radius: number, unitSystem: UnitSystem): number {
  return Math.round(radius * METERS_PER_UNIT[unitSystem]);
}

/** A radius is stored in whole meters. This is the roundest value that gives them: 100 ft, not 98. */
export function convertAlertRadius(radiusM: number, unitSystem: UnitSystem): number {
  const metersPerUnit = METERS_PER_UNIT[unitSystem];
  const roundRadius = Math.round(radiusM / metersPerUnit / 5) * 5;
  return convertToAlertRadiusM(roundRadius, unitSystem) === radiusM
    ? roundRadius
    : Math.round(radiusM / metersPerUnit);
}

export function getFeatureFormValues(
  { name, notes, color, symbolCode, alertRadiusM }: Feature,
  unitSystem: UnitSystem,
): FeatureFormValues {
  const alertRadius =
    alertRadiusM === null ? '' : String(convertAlertRadius(alertRadiusM, unitSystem));
  return { name, notes, color, symbolCode, alertRadius };
}

function buildAlertRadiusSchema(
  feature: Feature,
  unitSystem: UnitSystem,
): v.GenericSchema<string, number | null> {
  const message = RADIUS_MESSAGES[unitSystem];
  const radiusSchema = v.pipe(
    buildDecimalSchema(message),
    v.transform((radius) => convertToAlertRadiusM(radius, unitSystem)),
    v.check((radiusM) => v.is(featureFieldsSchema.entries.alertRadiusM, radiusM), message),
    v.check((radiusM) => radiusM > 0 || getFeatureKind(feature) === 'polygon', message),
  );
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(radiusSchema),
  );
}

export function buildFeatureFormSchema(
  feature: Feature,
  unitSystem: UnitSystem,
): v.GenericSchema<FeatureFormValues, FeatureFormOutput> {
  const { name, notes, color, symbolCode } = featureFieldsSchema.entries;
  return v.pipe(
    v.object({
      name,
      notes,
      color,
      symbolCode,
      alertRadius: buildAlertRadiusSchema(feature, unitSystem),
    }),
    v.transform(({ alertRadius, ...fields }) => ({ ...fields, alertRadiusM: alertRadius })),
  );
}
