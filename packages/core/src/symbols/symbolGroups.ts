/** The picker's groups, in display order. */
export const SYMBOL_GROUPS = [
  'Fire edge',
  'Control line',
  'Drop point',
  'Safety zone',
  'Hazard',
  'Command and logistics',
  'Planned line',
  'Air operations',
  'Water',
  'Breaks',
  'Reference',
  'Repair',
  'Infrared',
] as const;

export type SymbolGroup = (typeof SYMBOL_GROUPS)[number];
