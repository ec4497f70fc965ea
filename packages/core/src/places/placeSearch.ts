import type { Position } from '../model/geometry';

export interface Place {
  /** "Pine Flat Campground, CA, United States" */
  formatted: string;
  lat: number;
  lon: number;
  /** The gazetteer's class of feature, such as "Summit". */
  category?: string;
}

export interface PlaceSearch {
  /** Best match first. Among equal matches, the one nearest to `origin` comes first. */
  search(text: string, origin?: Position): Promise<Place[]>;
}

/** Covers every source that the gazetteer can be built from. */
export const GAZETTEER_CREDIT =
  'Place names: USGS GNIS, US Forest Service, BLM, GeoNames (CC BY 4.0), Natural Resources Canada, and Recreation Sites and Trails BC. Contains information licensed under the Open Government Licences of Canada and British Columbia.';
