import type { PlaceSearch } from '@wildland/core/places/placeSearch';

export const placeSearch: PlaceSearch = {
  async search(text, origin) {
    const { gazetteerSearch } = await import('./gazetteerSearch');
    return gazetteerSearch.search(text, origin);
  },
};
