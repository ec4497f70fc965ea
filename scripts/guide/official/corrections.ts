import { REST_OF_PAGE, type Correction } from './applyCorrections';
import {
  convertColumnsToTable,
  convertFormToFields,
  groupColumns,
  joinCellLines,
  omitHeaderRow,
  replaceWithLookupTables,
  splitSideBySideHalves,
} from './tableTransforms';
import {
  appendCopy,
  convertToCallouts,
  convertToHeadings,
  convertToLegend,
  convertToListItems,
  convertToParagraphs,
  makeCheckable,
  moveLastToFront,
  removeBlocks,
  replaceWithDrawing,
  rotateUpright,
} from './transforms';

const TABLES: Correction[] = [
  ['6', 'Flame Height', 18, convertColumnsToTable(6)],
  ['41', 'Thunderstorm', 1, omitHeaderRow],
  ['42', 'Upslope', 1, omitHeaderRow],
  ['41', 'Thunderstorm', 1, joinCellLines()],
  ['42', 'Upslope', 1, joinCellLines()],
  ['43', 'Terms', 1, joinCellLines()],
  ['49', 'RH', 1, joinCellLines(/(?<=h)\n/g)],
  // Pages 45 to 48 are printed sideways, and each tags its table after the notes below it.
  ['45', 'Image describing', REST_OF_PAGE, moveLastToFront],
  ['46', 'B =', REST_OF_PAGE, moveLastToFront],
  ['47', 'B =', REST_OF_PAGE, moveLastToFront],
  ['48', 'B =', REST_OF_PAGE, moveLastToFront],
  ['44', 'Probability of Ignition tables', 1, replaceWithLookupTables],
  ['45', 'Table A', 1, replaceWithLookupTables],
  ['46', 'Table B', 1, replaceWithLookupTables],
  ['47', 'Table C', 1, replaceWithLookupTables],
  ['48', 'Table D', 1, replaceWithLookupTables],
  ['89', 'Engine Type', 1, groupColumns(2)],
  ['89', 'Water Tender Type', 1, groupColumns(3)],
  ['95', 'Acres', 1, splitSideBySideHalves],
  ['120', 'Severity', 1, convertFormToFields],
  ['121', 'Incident Name', 1, convertFormToFields],
];

const FIGURES: Correction[] = [
  // A ruler is true only at its printed size.
  ['inside front cover', 'An image of a ruler', 1, removeBlocks],
  ['45', 'Image describing', 1, rotateUpright],
  ['67', 'Drawing', 1, rotateUpright],
  ['68', 'Drawing', 1, rotateUpright],
  ['74', 'Give feedback', 1, appendCopy('front cover', "Pilot's view clock")],
  // The printed diamond is labeled by arrows from the lists around it, which reflowing detaches.
  ['56', 'radioactive symbol', 1, removeBlocks],
  ['56', 'Diamond', 1, replaceWithDrawing('drawings/hazard-diamond.svg')],
  ['56', 'HEALTH', REST_OF_PAGE, moveLastToFront],
];

const LEGENDS: Correction[] = [
  ['56', '4 Deadly', 5, convertToLegend()],
  ['56', '4 Below', 5, convertToLegend()],
  ['56', '4 May', 5, convertToLegend()],
  // The radioactive sign is a picture, and the stroke through the W is a drawn line.
  ['56', 'ACID', 8, convertToLegend({ '–': 'radioactive', W: 'no-water' })],
  [
    '59',
    '\uf06f',
    5,
    convertToLegend({
      '\uf06f': 'box',
      '⁄\uf06f': 'box-slash',
      '\uf0cf\uf06f': 'box-cross',
      '\uf0e7': 'arrow',
    }),
  ],
  ['59', '\\', 2, convertToLegend({ '\\': 'slash', '×': 'cross' })],
];

const SUBLISTS: Correction[] = [
  ['88', 'Forester', 1, convertToListItems('-')],
  ['88', '3/16', 2, convertToListItems('o')],
  ['88', 'Variable', 1, convertToListItems('-')],
  ['88', '1”', 2, convertToListItems('o')],
  ['88', '10 gpm', 3, convertToListItems('-')],
  ['88', '20 gpm = 1 psi', 3, convertToListItems('-')],
  ['88', '¾', 3, convertToListItems('-')],
];

const HEADINGS: Correction[] = [
  ['xii', 'AWARENESS', 1, convertToHeadings(1)],
  ['8', 'General', REST_OF_PAGE, convertToHeadings(2, /^(General|Span)/)],
  ['9', 'General', REST_OF_PAGE, convertToHeadings(2, /^(General|Span)/)],
  ['12', 'Site', REST_OF_PAGE, convertToHeadings(2, /^(Site|Tactical)/)],
  ['13', 'Defensible', REST_OF_PAGE, convertToHeadings(2, /^Defensible/)],
  ['14', 'Non-Defensible', REST_OF_PAGE, convertToHeadings(2, /^Non-Defensible/)],
  ['15', 'Rapid', REST_OF_PAGE, convertToHeadings(2)],
  ['20', 'Environment', REST_OF_PAGE, convertToHeadings(2)],
  ['26', 'Methane', REST_OF_PAGE, convertToHeadings(2)],
  ['34', 'Indicators', REST_OF_PAGE, convertToHeadings(2, /^(Indicators|Wind|Temp|Atmospheric)/)],
  ['35', 'Indicators', 1, convertToHeadings(2)],
  ['36', 'Indicators', REST_OF_PAGE, convertToHeadings(2, /^(Indicators|Special)/)],
  ['37', 'Indicators', REST_OF_PAGE, convertToHeadings(2, /^Indicators/)],
  ['45', 'For Nighttime', 1, convertToHeadings(2)],
  ['92', 'Symptom: Engine does not start', 1, convertToHeadings(1)],
  ['112', 'Definition', REST_OF_PAGE, convertToHeadings(1)],
  ['113', 'Considerations', 1, convertToHeadings(1)],
];

/** Bold lines that are mistaken for headings or warnings, and warnings that are not bold. */
const EMPHASIS: Correction[] = [
  ['38', 'Limited vertical', 1, convertToParagraphs],
  ['38', 'Watch Out: Smoke', 1, convertToCallouts],
  ['38', 'Watch Out: Active', 1, convertToCallouts],
  ['49', 'Use these', 1, convertToCallouts],
  ['50', '1 chain', 1, convertToParagraphs],
  ['53', 'Keep dispatcher', 2, convertToCallouts],
  ['55', 'CHEMTREC', 3, convertToParagraphs],
  ['108', 'Make a transport', 1, convertToCallouts],
  ['110', 'The following', 1, convertToCallouts],
  ['114', 'INITIATE', 1, convertToCallouts],
];

/** Checklists that are printed with bullets or numbers instead of boxes. */
const CHECKLISTS: Correction[] = [
  ['inside front cover', 'Incident Type', REST_OF_PAGE, makeCheckable],
  ['7', 'Discuss', REST_OF_PAGE, makeCheckable],
  ['10', 'All personnel', 12, makeCheckable],
  ['61', 'Pilot/Aircraft', REST_OF_PAGE, makeCheckable],
  ['102', 'Request', REST_OF_PAGE, makeCheckable],
];

/** They change structure only. The word check rejects one that adds or loses a word. */
export const CORRECTIONS = [
  ...TABLES,
  ...FIGURES,
  ...LEGENDS,
  ...SUBLISTS,
  ...HEADINGS,
  ...EMPHASIS,
  ...CHECKLISTS,
];
