const NAD83_GEOGRAPHIC = '+proj=longlat +datum=NAD83';
const CALIFORNIA_ALBERS = '+proj=aea +lon_0=-120 +lat_1=34 +lat_2=40.5 +y_0=-4000000 +datum=NAD83';
const CONUS_ALBERS = '+proj=aea +lat_0=23 +lon_0=-96 +lat_1=29.5 +lat_2=45.5 +datum=NAD83';

/** The systems that North American fire agencies publish in and proj4 does not bundle. */
const DEFINITIONS: Record<number, string> = {
  2992: '+proj=lcc +lat_0=41.75 +lon_0=-120.5 +lat_1=43 +lat_2=45.5 +x_0=400000 +units=ft +datum=NAD83',
  3005: '+proj=aea +lat_0=45 +lon_0=-126 +lat_1=50 +lat_2=58.5 +x_0=1000000 +datum=NAD83',
  3310: CALIFORNIA_ALBERS,
  3338: '+proj=aea +lat_0=50 +lon_0=-154 +lat_1=55 +lat_2=65 +datum=NAD83',
  3400: '+proj=tmerc +lon_0=-115 +k=0.9992 +x_0=500000 +datum=NAD83',
  3978: '+proj=lcc +lat_0=49 +lon_0=-95 +lat_1=49 +lat_2=77 +datum=NAD83',
  4152: NAD83_GEOGRAPHIC,
  4267: '+proj=longlat +datum=NAD27',
  4617: NAD83_GEOGRAPHIC,
  5070: CONUS_ALBERS,
  6318: NAD83_GEOGRAPHIC,
  6350: CONUS_ALBERS,
  6414: CALIFORNIA_ALBERS,
  102100: 'EPSG:3857',
};

/** In each series, the code of a northern UTM zone is `baseCode` plus the zone number. */
const UTM_SERIES = [
  { baseCode: 6329, lastZone: 19, datum: 'NAD83' },
  { baseCode: 26700, lastZone: 22, datum: 'NAD27' },
  { baseCode: 26900, lastZone: 23, datum: 'NAD83' },
];

/** Returns a definition that proj4 accepts, or undefined when `code` is not in these tables. */
export function findEpsgDefinition(code: number): string | undefined {
  const series = UTM_SERIES.find(
    ({ baseCode, lastZone }) => code > baseCode && code <= baseCode + lastZone,
  );
  if (!series) return DEFINITIONS[code];
  return `+proj=utm +zone=${code - series.baseCode} +datum=${series.datum}`;
}
