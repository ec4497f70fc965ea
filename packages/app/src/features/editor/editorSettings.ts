import { FEATURE_ORDERS } from '@wildland/core/editing/featureQuery';
import * as v from 'valibot';
import { defineSetting } from '../../data/SettingsStore';

const symbolCodeSchema = v.nullable(v.string());

/** The symbols with which the Line and Polygon tools start. */
export const lastSymbolCodesSetting = defineSetting(
  'lastSymbolCodes',
  v.object({ line: symbolCodeSchema, polygon: symbolCodeSchema }),
  { line: null, polygon: null },
);

/** Category codes by map partition. */
export const hiddenCategoriesSetting = defineSetting(
  'hiddenCategories',
  v.record(v.string(), v.array(v.string())),
  {},
);

export const featureOrderSetting = defineSetting(
  'featureOrder',
  v.picklist(FEATURE_ORDERS),
  'newest',
);

export const isSidebarOpenSetting = defineSetting('isSidebarOpen', v.boolean(), true);
