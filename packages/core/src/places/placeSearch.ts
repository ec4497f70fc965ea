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
