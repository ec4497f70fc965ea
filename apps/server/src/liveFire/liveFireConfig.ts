import * as v from 'valibot';

const NIFC_SERVICES_URL = 'https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services';

const urlSchema = v.pipe(v.string(), v.url());

export const liveFireConfigSchema = v.object({
  NIFC_INCIDENTS_URL: v.optional(
    urlSchema,
    `${NIFC_SERVICES_URL}/WFIGS_Incident_Locations_Current/FeatureServer/0/query`,
  ),
  NIFC_PERIMETERS_URL: v.optional(
    urlSchema,
    `${NIFC_SERVICES_URL}/WFIGS_Interagency_Perimeters_Current/FeatureServer/0/query`,
  ),
  FIRMS_URL: v.optional(urlSchema, 'https://firms.modaps.eosdis.nasa.gov/api/area/csv'),
  FIRMS_MAP_KEY: v.optional(v.string(), ''),
  NWS_ALERTS_URL: v.optional(urlSchema, 'https://api.weather.gov/alerts/active'),
});
