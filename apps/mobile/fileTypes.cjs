// The files that "Open in" offers to this app, as parts of the Expo app config.

/** Types that iOS does not declare on every supported version. */
const IMPORTED_TYPES = [
  { uti: 'com.topografix.gpx', extension: 'gpx', mimeType: 'application/gpx+xml' },
  {
    uti: 'com.google.earth.kml',
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
  },
  { uti: 'com.google.earth.kmz', extension: 'kmz', mimeType: 'application/vnd.google-earth.kmz' },
  { uti: 'public.geojson', extension: 'geojson', mimeType: 'application/geo+json' },
  // Android also gives this MIME type to every extension that it does not know, such as .gpx.
  { uti: 'app.wildland.transfer', extension: 'wildland', mimeType: 'application/octet-stream' },
];

const SYSTEM_TYPES = [
  { uti: 'com.adobe.pdf', mimeType: 'application/pdf' },
  { uti: 'public.comma-separated-values-text', mimeType: 'text/csv' },
  { uti: 'public.delimited-values-text', mimeType: 'text/comma-separated-values' },
  { uti: 'public.json', mimeType: 'application/json' },
  { uti: 'public.zip-archive', mimeType: 'application/zip' },
];

const ALL_TYPES = [...IMPORTED_TYPES, ...SYSTEM_TYPES];

exports.documentInfoPlist = {
  // iOS then hands over a copy, which needs no security-scoped access.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Map file',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: ALL_TYPES.map(({ uti }) => uti),
    },
  ],
  UTImportedTypeDeclarations: IMPORTED_TYPES.map(({ uti, extension }) => ({
    UTTypeIdentifier: uti,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: { 'public.filename-extension': [extension] },
  })),
};

exports.documentIntentFilter = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: ALL_TYPES.map(({ mimeType }) => ({ scheme: 'content', mimeType })),
};
