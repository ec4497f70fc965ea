// Normalized attribute keys in order of preference. Shapefiles cut keys to ten characters.

export const NAME_KEYS = ['name', 'label', 'title', 'pointname', 'featurename', 'ident', 'nom'];

export const FALLBACK_NAME_KEYS = [
  'callsign',
  'waypoint',
  'point',
  'site',
  'station',
  'location',
  'id',
];

export const PERIMETER_NAME_KEYS = ['polyincidentname', 'polyincid'];

export const FIRE_NAME_KEYS = [
  'incidentname',
  'incidentna',
  'incidname',
  'firename',
  ...PERIMETER_NAME_KEYS,
];

export const NOTES_KEYS = ['notes', 'comments', 'comment', 'note', 'remarks'];

export const HTML_NOTES_KEYS = ['description', 'descriptio', 'desc', 'popupinfo'];

export const POINT_COLOR_KEYS = ['markercolor', 'color', 'colour'];

export const SHAPE_COLOR_KEYS = ['stroke', 'color', 'colour', 'hexcolor', 'displaycolor', 'fill'];

export const CATEGORY_KEYS = ['featurecategory', 'featurecat', 'polyfeaturecategory', 'polyfeatu'];

export const SYMBOL_KEYS = ['symbol', 'category', 'type', 'sym'];

export const TIME_KEYS = [
  'pointdatetime',
  'linedatetime',
  'polygondatetime',
  'perimeterdatetime',
  'createdate',
  'createdon',
  'created',
  'createddate',
  'creationdate',
  'datecreated',
  'timecreated',
  'timestamp',
  'datetime',
  'time',
];
