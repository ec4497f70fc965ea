import { getGazetteerAsset } from '@wildland/app/src/features/search/gazetteerAsset';
import type { ReadBytes } from '@wildland/core/places/GazetteerFile';
import { createGazetteerSearch } from '@wildland/core/places/gazetteerSearch';

async function openGazetteer(): Promise<ReadBytes> {
  const { uri } = getGazetteerAsset();
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}.`);
  // A Blob stays outside the JavaScript heap.
  const blob = await response.blob();
  return async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

export const placeSearch = createGazetteerSearch(openGazetteer);
