import type { SymbolDefinition } from './symbolDefinition';

// prettier-ignore
export const POINT_DEFINITIONS = {
  'hot-spot-spot-fire': { name: 'Hot Spot - Spot Fire', shortName: 'Spot Fire', group: 'Fire edge', namePrefix: 'Spot ', aliases: ['hotspot', 'slopover', 'smoke'], alternateNames: ['Hot Spot', 'Spot Fire'] },
  'fire-origin': { name: 'Fire Origin', group: 'Fire edge', namePrefix: 'Origin ', aliases: ['POO', 'point of origin', 'ignition'] },

  'drop-point': { name: 'Drop Point', group: 'Drop point', namePrefix: 'DP-', aliases: ['DP'] },
  'staging-area': { name: 'Staging Area', group: 'Drop point', namePrefix: 'Staging ', aliases: ['parking'] },
  'helispot': { name: 'Helispot', group: 'Drop point', namePrefix: 'H-', aliases: ['H', 'LZ', 'landing zone', 'helicopter', 'medevac'] },
  'sling-site': { name: 'Sling Site', group: 'Drop point', namePrefix: 'Sling ', aliases: ['longline', 'cargo', 'helicopter'] },

  'safety-zone': { name: 'Safety Zone', group: 'Safety zone', namePrefix: 'SZ-', aliases: ['SZ', 'LCES'] },
  'lookout': { name: 'Lookout', group: 'Safety zone', aliases: ['LO', 'LCES'] },
  'medical': { name: 'Medical', group: 'Safety zone', aliases: ['first aid', 'EMT', 'ambulance', 'REMS'], alternateNames: ['First Aid Station'] },

  'hazard': { name: 'Hazard', group: 'Hazard', aliases: ['danger', 'bees', 'mine shaft', 'rolling rock'] },
  'hazard-tree': { name: 'Hazard Tree', group: 'Hazard', aliases: ['snag', 'widowmaker', 'danger tree'] },
  'aerial-hazard': { name: 'Aerial Hazard', group: 'Hazard', aliases: ['tower', 'antenna'] },
  'value-at-risk': { name: 'Value at Risk', group: 'Hazard', aliases: ['VAR', 'structure', 'house', 'cabin'] },

  'incident-command-post': { name: 'Incident Command Post', shortName: 'Command Post', group: 'Command and logistics', namePrefix: 'ICP ', aliases: ['ICP'] },
  'camp': { name: 'Camp', group: 'Command and logistics', aliases: ['spike camp', 'base'] },
  'closure': { name: 'Closure', group: 'Command and logistics', aliases: ['roadblock', 'road closed'] },
  'repeater': { name: 'Repeater', group: 'Command and logistics', aliases: ['radio', 'comms', 'communications'] },
  'mobile-weather-unit': { name: 'Mobile Weather Unit', shortName: 'Weather Unit', group: 'Command and logistics', aliases: ['RAWS', 'IRAWS', 'WX'] },
  'internet-access': { name: 'Internet Access', group: 'Command and logistics', aliases: ['wifi', 'Wi-Fi', 'Starlink', 'cell signal'] },
  'other-property': { name: 'Other Property', group: 'Command and logistics', aliases: ['equipment', 'cache'] },

  'helibase': { name: 'Helibase', group: 'Air operations', aliases: ['helicopter'] },
  'unimproved-landing-area': { name: 'Unimproved Landing Area', shortName: 'Unimproved Landing', group: 'Air operations', aliases: ['ULA', 'LZ', 'helicopter'] },
  'airstrip-or-airport': { name: 'Airstrip or Airport', shortName: 'Airstrip', group: 'Air operations', aliases: ['runway'], alternateNames: ['Airport'] },
  'aviation-check-point': { name: 'Aviation Check Point', shortName: 'Check Point', group: 'Air operations', aliases: ['checkpoint', 'IP'] },
  'mobile-retardant-base': { name: 'Mobile Retardant Base', shortName: 'Retardant Base', group: 'Air operations', aliases: ['MRB', 'mud'] },
  'uas-launch-and-recovery': { name: 'UAS Launch and Recovery', shortName: 'UAS Launch', group: 'Air operations', aliases: ['drone', 'LRZ'] },

  'dip-site': { name: 'Dip Site', group: 'Water', namePrefix: 'Dip ', aliases: ['bucket', 'helicopter'] },
  'draft-site': { name: 'Draft Site', group: 'Water', namePrefix: 'Draft ', aliases: ['fill site'], alternateNames: ['Water Development for Draft Site'] },
  'hydrant': { name: 'Hydrant', group: 'Water', aliases: ['fill site', 'plug'] },
  'water-source': { name: 'Water Source', group: 'Water', aliases: ['pond'] },
  'restricted-water-source': { name: 'Restricted Water Source', shortName: 'Restricted Water', group: 'Water', aliases: ['no dip'] },
  'pump': { name: 'Pump', group: 'Water', aliases: ['Mark 3'] },
  'water-tank': { name: 'Water Tank', group: 'Water', aliases: ['pumpkin', 'blivet', 'folding tank'] },

  'division-break': { name: 'Division Break', group: 'Breaks', aliases: ['div'], isRotatable: true },
  'branch-break': { name: 'Branch Break', group: 'Breaks', isRotatable: true },
  'zone-break': { name: 'Zone Break', group: 'Breaks', isRotatable: true },

  'gate': { name: 'Gate', group: 'Reference', aliases: ['locked'] },
  'bridge': { name: 'Bridge', group: 'Reference' },
  'landmark': { name: 'Landmark', group: 'Reference' },
  'fire-station': { name: 'Fire Station', group: 'Reference' },
  'strategic-action': { name: 'Strategic Action', group: 'Reference' },
  'other': { name: 'Other', shortName: 'Other Point', group: 'Reference' },

  'dozer-push': { name: 'Dozer Push', group: 'Repair', aliases: ['berm'] },
  'stream-crossing': { name: 'Stream Crossing', group: 'Repair', aliases: ['creek', 'ford'] },
  'fence-cut-damaged': { name: 'Fence - Cut/Damaged', shortName: 'Cut Fence', group: 'Repair' },
  'road-repair': { name: 'Road Repair', group: 'Repair' },
  'culvert': { name: 'Culvert', group: 'Repair' },
  'slash-pile': { name: 'Slash Pile', group: 'Repair' },
  'landing-or-log-deck': { name: 'Landing or Log Deck', shortName: 'Log Deck', group: 'Repair' },
  'structure-wrap': { name: 'Structure Wrap', group: 'Repair' },
  'retardant-in-avoidance-area': { name: 'Retardant in Avoidance Area', shortName: 'Misapplied Retardant', group: 'Repair' },
  'resource-location': { name: 'Resource Location', group: 'Repair', aliases: ['READ', 'cultural'] },
  'invasive-plant': { name: 'Invasive Plant', group: 'Repair', aliases: ['weeds'] },
  'clean-up-area': { name: 'Clean Up Area', group: 'Repair', aliases: ['cleanup', 'trash', 'backhaul'] },
  'repair-point': { name: 'Repair Point', group: 'Repair', aliases: ['rehab'] },

  'ir-isolated-heat-source': { name: 'IR Isolated Heat Source', shortName: 'Isolated Heat', group: 'Infrared' },
  'possible-ir-heat-source': { name: 'Possible IR Heat Source', shortName: 'Possible Heat', group: 'Infrared' },
} satisfies Record<string, SymbolDefinition>;

export type PointSymbolCode = keyof typeof POINT_DEFINITIONS;
