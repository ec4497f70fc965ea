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

const DEFAULT_PRIORITY = 1;
const PRIORITIES: Partial<Record<SymbolGroup, number>> = {
  Infrared: 0,
  Reference: 0,
  Repair: 0,
  'Drop point': 2,
  'Safety zone': 3,
  Hazard: 3,
};

/** Where point symbols overlap, the one whose group has the higher priority is on top. */
export function getGroupPriority(group: SymbolGroup): number {
  return PRIORITIES[group] ?? DEFAULT_PRIORITY;
}
