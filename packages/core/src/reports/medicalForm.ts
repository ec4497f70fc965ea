import { getFieldValue, type Report } from './report';
import type { FieldDefinition, SectionDefinition } from './reportForm';

// The fields of the NWCG Incident Response Pocket Guide (PMS 461, January 2025), pp. 108 and 120-121.

const MAX_ASSESSMENT_COUNT = 10;

const PRIORITIES = {
  'Red, priority 1': {
    color: 'red',
    description:
      'Life or limb. Evacuate immediately.\nEx: unconscious, disoriented, trouble breathing, severe bleeding, heat stroke, 2°–3° burns over 4 palms.',
  },
  'Yellow, priority 2': {
    color: 'yellow',
    description:
      'Serious. Can wait if necessary.\nEx: significant trauma, can’t walk, 2°–3° burns up to 3 palms.',
  },
  'Green, priority 3': {
    color: 'green',
    description: 'Minor. Non-emergency transport.\nEx: sprains, strains, minor heat illness.',
  },
} as const;

const CONTACT_SECTION: SectionDefinition = {
  title: '1. Contact dispatch',
  instruction:
    'Verify your frequency. In an emergency, announce “Medical emergency. Stand by for emergency traffic.”',
  fields: [{ type: 'text', key: 'callSign', label: 'Your callsign' }],
};

// prettier-ignore
const STATUS_SECTION: SectionDefinition = {
  title: '2. Incident status',
  fields: [
    { type: 'choice', key: 'priority', label: 'Severity', options: Object.keys(PRIORITIES), detailsByOption: PRIORITIES },
    { type: 'number', key: 'patientCount', label: 'Number of patients', hint: `Line 3 repeats for each, up to ${MAX_ASSESSMENT_COUNT}. Start with the most severe.` },
    { type: 'paragraph', key: 'injury', label: 'Injury or illness, and mechanism', hint: 'Don’t use the patient’s name.' },
    { type: 'choice', key: 'evacuationRequest', label: 'Evacuation request', options: ['Air ambulance', 'Short-haul or hoist', 'Ground ambulance', 'Other'], columnCount: 2 },
    { type: 'location', key: 'location', label: 'Patient position' },
    { type: 'text', key: 'locationDescription', label: 'Descriptive location' },
    { type: 'text', key: 'incidentName', label: 'Incident name', hint: 'A geographic name plus “Medical”.' },
    { type: 'text', key: 'commander', label: 'On-scene incident commander' },
    { type: 'text', key: 'careProvider', label: 'Care provider' },
  ],
};

// prettier-ignore
const ASSESSMENT_FIELDS: FieldDefinition[] = [
  { type: 'paragraph', key: 'complaint', label: 'Chief complaint', hint: 'With your general impression, major bleeding and airway.' },
  { type: 'number', key: 'age', label: 'Age', isHalfWidth: true },
  { type: 'number', key: 'weight', label: 'Weight, lb', isHalfWidth: true },
  { type: 'choice', key: 'consciousness', label: 'Level of consciousness', options: ['Alert and oriented', 'Responds to voice', 'Responds to pain', 'Unresponsive'], columnCount: 2 },
  { type: 'choice', key: 'breathing', label: 'Breathing', options: ['Normal', 'Labored', 'Not breathing'], resuscitationPromptsByOption: { 'Not breathing': 'Start rescue breathing.' } },
  { type: 'choice', key: 'pulse', label: 'Pulse', options: ['Present', 'Absent'], resuscitationPromptsByOption: { Absent: 'Start CPR.' } },
  { type: 'choice', key: 'skinColor', label: 'Skin color', options: ['Normal', 'Pale', 'Bluish', 'Flushed'] },
  { type: 'choice', key: 'skinMoisture', label: 'Skin moisture', options: ['Normal', 'Dry', 'Clammy', 'Profuse sweating'], columnCount: 2 },
  { type: 'choice', key: 'skinTemperature', label: 'Skin temperature', options: ['Normal', 'Hot', 'Cool', 'Cold'] },
  { type: 'text', key: 'pupils', label: 'Pupils', hint: 'Equal or unequal, reactive or fixed, dilated or constricted.' },
  { type: 'paragraph', key: 'treatment', label: 'Treatment' },
];

function buildChannelFields(key: string, name: string, shortName = name): FieldDefinition[] {
  const flags = { isHalfWidth: true, isOptional: true } as const;
  return [
    { type: 'text', key: `${key}.channel`, label: `${name} channel` },
    { type: 'number', key: `${key}.receive`, label: `${shortName} RX`, ...flags },
    { type: 'text', key: `${key}.receiveTone`, label: `${shortName} RX tone/NAC`, ...flags },
    { type: 'number', key: `${key}.transmit`, label: `${shortName} TX`, ...flags },
    { type: 'text', key: `${key}.transmitTone`, label: `${shortName} TX tone/NAC`, ...flags },
  ];
}

// prettier-ignore
const PLAN_SECTIONS: SectionDefinition[] = [
  {
    title: '4. Evacuation plan',
    fields: [
      { type: 'paragraph', key: 'evacuationLocation', label: 'Evacuation location', hint: 'If different from the patient’s position.', suggestionSource: 'evacuationSites' },
      { type: 'text', key: 'evacuationEta', label: 'Patient’s ETA to evacuation location' },
      { type: 'paragraph', key: 'siteHazards', label: 'Helispot or extraction site size and hazards' },
    ],
  },
  {
    title: '5. Additional resources',
    fields: [{ type: 'paragraph', key: 'resources', label: 'People and equipment needed', hint: 'Such as a paramedic, crews, AED, oxygen, splints, litter or rope rescue.' }],
  },
  {
    title: '6. Communications',
    fields: [
      ...buildChannelFields('command', 'Command'),
      ...buildChannelFields('airToGround', 'Air-to-ground', 'A/G'),
      ...buildChannelFields('tactical', 'Tactical'),
      { type: 'text', key: 'emsContacts', label: 'EMS frequencies and hospital contacts' },
    ],
  },
  {
    title: '7. Contingency',
    fields: [{ type: 'paragraph', key: 'contingency', label: 'If the primary plan fails' }],
  },
  {
    title: '8. Additional information',
    fields: [{ type: 'paragraph', key: 'updates', label: 'Updates and changes', hint: 'Confirm the ETAs of resources ordered.' }],
  },
];

/** The eight lines, with line 3 repeated for each patient. */
export function listMedicalSections(report: Report): SectionDefinition[] {
  const patientCount = parseInt(getFieldValue(report, 'patientCount'), 10);
  const length = patientCount > 1 ? Math.min(patientCount, MAX_ASSESSMENT_COUNT) : 1;
  const assessments = Array.from({ length }, (_, index) => ({
    title: length === 1 ? '3. Patient assessment' : `3. Patient ${index + 1} assessment`,
    fields: ASSESSMENT_FIELDS.map((field) => ({ ...field, key: `patient${index}.${field.key}` })),
  }));
  return [CONTACT_SECTION, STATUS_SECTION, ...assessments, ...PLAN_SECTIONS];
}
