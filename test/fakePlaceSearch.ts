import type { Place, PlaceSearch } from '@wildland/core/places/placeSearch';
import { hasWordPrefixes, splitSearchWords } from '@wildland/core/text/searchWords';

const PLACES: Place[] = [
  { formatted: 'Pine Flat Campground, CA, United States', lat: 37.08, lon: -119.35 },
  { formatted: 'Half Dome, CA, United States', lat: 37.746, lon: -119.533, category: 'Summit' },
];

export function createFakePlaceSearch(): PlaceSearch {
  return {
    search: (text) =>
      Promise.resolve(
        PLACES.filter(({ formatted }) =>
          hasWordPrefixes(splitSearchWords(formatted), splitSearchWords(text)),
        ),
      ),
  };
}
