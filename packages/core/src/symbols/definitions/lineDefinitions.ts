import type { SymbolDefinition } from './symbolDefinition';

const HAND_LINE_ALIASES = ['handline', 'HL', 'fireline', 'scratch line'];
const DOZER_LINE_ALIASES = ['dozerline', 'DL', 'cat line', 'catline', 'bulldozer', 'fireline'];
const BURNOUT_ALIASES = ['burn out', 'firing', 'backfire'];

// prettier-ignore
export const LINE_DEFINITIONS = {
  'uncontained-fire-edge': { name: 'Uncontained Fire Edge', group: 'Fire edge', namePrefix: 'Fire Edge ', aliases: ['uncontrolled', 'open line', 'perimeter'], alternateNames: ['Uncontained', 'Uncontrolled Fire Edge'] },
  'contained-fire-edge': { name: 'Contained Fire Edge', group: 'Fire edge', namePrefix: 'Fire Edge ', aliases: ['controlled', 'black line', 'perimeter'], alternateNames: ['Contained', 'Contained Line'] },
  'fire-edge-field-collection': { name: 'Fire Edge (Field Collection)', shortName: 'Fire Edge (Field)', group: 'Fire edge', namePrefix: 'Fire Edge ', aliases: ['perimeter'] },

  'completed-hand-line': { name: 'Completed Hand Line', group: 'Control line', namePrefix: 'Hand Line ', aliases: HAND_LINE_ALIASES },
  'completed-dozer-line': { name: 'Completed Dozer Line', group: 'Control line', namePrefix: 'Dozer Line ', aliases: DOZER_LINE_ALIASES },
  'completed-road-as-line': { name: 'Completed Road as Line', group: 'Control line', namePrefix: 'Road Line ', alternateNames: ['Road as Completed Line'] },
  'completed-mixed-construction-line': { name: 'Completed Mixed Construction Line', shortName: 'Completed Mixed Line', group: 'Control line', namePrefix: 'Mixed Line ' },
  'completed-plow-line': { name: 'Completed Plow Line', group: 'Control line', namePrefix: 'Plow Line ', aliases: ['tractor'] },
  'completed-fuel-break': { name: 'Completed Fuel Break', group: 'Control line', namePrefix: 'Fuel Break ', aliases: ['fuelbreak', 'mastication'] },
  'completed-burnout': { name: 'Completed Burnout', group: 'Control line', namePrefix: 'Burnout ', aliases: BURNOUT_ALIASES },
  'hoselay': { name: 'Hoselay', group: 'Control line', aliases: ['hose lay', 'wet line'] },

  'escape-route': { name: 'Escape Route', group: 'Safety zone', aliases: ['ER', 'LCES', 'egress'] },
  'aerial-hazard-line': { name: 'Aerial Hazard', shortName: 'Aerial Hazard Line', group: 'Hazard', aliases: ['power line', 'powerline', 'wires', 'cable'] },

  'planned-hand-line': { name: 'Planned Hand Line', group: 'Planned line', namePrefix: 'Hand Line ', aliases: HAND_LINE_ALIASES, completedCode: 'completed-hand-line' },
  'planned-dozer-line': { name: 'Planned Dozer Line', group: 'Planned line', namePrefix: 'Dozer Line ', aliases: DOZER_LINE_ALIASES, alternateNames: ['Proposed Dozer Line'], completedCode: 'completed-dozer-line' },
  'planned-road-as-line': { name: 'Planned Road as Line', group: 'Planned line', namePrefix: 'Road Line ', completedCode: 'completed-road-as-line' },
  'planned-mixed-construction-line': { name: 'Planned Mixed Construction Line', shortName: 'Planned Mixed Line', group: 'Planned line', namePrefix: 'Mixed Line ', completedCode: 'completed-mixed-construction-line' },
  'planned-plow-line': { name: 'Planned Plow Line', group: 'Planned line', namePrefix: 'Plow Line ', aliases: ['tractor'], completedCode: 'completed-plow-line' },
  'planned-fuel-break': { name: 'Planned Fuel Break', group: 'Planned line', namePrefix: 'Fuel Break ', aliases: ['fuelbreak', 'mastication'], completedCode: 'completed-fuel-break' },
  'planned-burnout': { name: 'Planned Burnout', group: 'Planned line', namePrefix: 'Burnout ', aliases: BURNOUT_ALIASES, completedCode: 'completed-burnout' },
  'proposed-line': { name: 'Proposed Line', group: 'Planned line', aliases: ['contingency', 'indirect'], alternateNames: ['Planned Secondary Line'] },

  'retardant-drop': { name: 'Retardant Drop', group: 'Air operations', aliases: ['mud', 'slurry', 'tanker'] },
  'aviation-route': { name: 'Aviation Route', group: 'Air operations', aliases: ['flight path'] },
  'temporary-flight-restriction': { name: 'Temporary Flight Restriction', shortName: 'Flight Restriction', group: 'Air operations', namePrefix: 'TFR ', aliases: ['TFR'] },

  'break-line': { name: 'Break Line', group: 'Breaks' },

  'access-route': { name: 'Access Route', group: 'Reference', aliases: ['road', 'trail', 'hike in'], alternateNames: ['Access or Improved Road'] },
  'management-action-point': { name: 'Management Action Point', group: 'Reference', namePrefix: 'MAP ', aliases: ['MAP', 'trigger point'] },
  'fence': { name: 'Fence', group: 'Reference' },
  'highlighted-feature': { name: 'Highlighted Feature', group: 'Reference' },
  'other-line': { name: 'Other', shortName: 'Other Line', group: 'Reference' },

  'repair-line': { name: 'Repair Line', group: 'Repair', aliases: ['rehab'] },
  'road-repair-line': { name: 'Road Repair', shortName: 'Road Repair Line', group: 'Repair' },
} satisfies Record<string, SymbolDefinition>;

export type LineSymbolCode = keyof typeof LINE_DEFINITIONS;
