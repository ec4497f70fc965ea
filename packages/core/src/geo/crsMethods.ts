import { listParameterNames, type Projection } from './crsDefinition';

// proj4 accepts more than it computes correctly, so only what `npm run check:crs` confirms is listed.

const METHODS = new Set(
  [
    ['longlat'],
    ['utm', 'tmerc', 'transverse_mercator', 'gauss_kruger'],
    ['lcc', 'lambert_conformal_conic'],
    ['lambert_conformal_conic_1sp', 'lambert_conic_conformal_1sp'],
    ['lambert_conformal_conic_2sp', 'lambert_conic_conformal_2sp'],
    ['aea', 'albers', 'albers_equal_area', 'albers_conic_equal_area'],
    ['omerc', 'hotine_oblique_mercator'],
    ['hotine_oblique_mercator_azimuth_center', 'hotine_oblique_mercator_azimuth_natural_origin'],
    ['merc', 'mercator', 'mercator_1sp', 'mercator_variant_a'],
    ['poly', 'polyconic', 'american_polyconic'],
    ['laea', 'lambert_azimuthal_equal_area'],
    ['aeqd', 'azimuthal_equidistant'],
    ['eqdc', 'equidistant_conic'],
    ['cass', 'cassini', 'cassini_soldner'],
    ['sterea', 'oblique_stereographic', 'double_stereographic'],
    ['polar_stereographic', 'polar_stereographic_variant_a', 'polar_stereographic_variant_b'],
    ['stere', 'stereographic_south_pole'],
    ['sinu', 'sinusoidal'],
    ['bonne', 'eckert_vi', 'equal_earth', 'mollweide', 'robinson'],
  ].flat(),
);

/** On an ellipsoid, GIS programs differ by kilometers in whether they use the spherical formulas. */
const SPHERE_ONLY_METHODS = new Set(
  [
    ['mercator_auxiliary_sphere', 'popular_visualisation_pseudo_mercator'],
    ['eqc', 'equirectangular', 'plate_carree'],
    ['equidistant_cylindrical', 'equidistant_cylindrical_spherical'],
    ['miller_cylindrical', 'orthographic'],
  ].flat(),
);

const WKT1_PARAMETERS = [
  ['false_easting', 'false_northing', 'scale_factor'],
  ['central_meridian', 'latitude_of_origin', 'standard_parallel_1', 'standard_parallel_2'],
  ['longitude_of_center', 'latitude_of_center', 'azimuth', 'rectified_grid_angle'],
  ['auxiliary_sphere_type'],
].flat();

const WKT2_PARAMETERS = [
  WKT1_PARAMETERS,
  ['longitude_of_natural_origin', 'latitude_of_natural_origin', 'scale_factor_at_natural_origin'],
  ['longitude_of_false_origin', 'latitude_of_false_origin'],
  ['easting_at_false_origin', 'northing_at_false_origin'],
  ['latitude_of_1st_standard_parallel', 'latitude_of_2nd_standard_parallel'],
  ['longitude_of_origin', 'latitude_of_standard_parallel'],
].flat();

export function isMethodSupported({ projName = '', names, sphere, lat1 }: Projection): boolean {
  // proj4 ignores the standard parallel and the latitude of origin of a Mercator projection.
  if (names.includes('merc') && lat1) return false;
  const method = projName.toLowerCase().replace(/[()]/g, '').replace(/[ -]/g, '_');
  return METHODS.has(method) || (sphere === true && SPHERE_ONLY_METHODS.has(method));
}

/** The first parameter in `definition` that proj4 would ignore. */
export function findUnsupportedParameter(definition: string): string | undefined {
  const supportedNames = /\bCONVERSION\b/i.test(definition) ? WKT2_PARAMETERS : WKT1_PARAMETERS;
  return listParameterNames(definition).find((name) => !supportedNames.includes(name));
}
