import { getGazetteerAsset } from '@wildland/app/src/features/search/gazetteerAsset';
import type { ReadBytes } from '@wildland/core/places/GazetteerFile';
import { createGazetteerSearch } from '@wildland/core/places/gazetteerSearch';
import { File, FileMode } from 'expo-file-system';

async function openGazetteer(): Promise<ReadBytes> {
  // A release build downloads nothing: iOS returns the bundled file, Android copies it to the cache.
  const { localUri } = await getGazetteerAsset().downloadAsync();
  if (!localUri) throw new Error('The gazetteer asset has no localUri after downloadAsync.');
  // The default read-write mode fails inside the iOS app bundle.
  const handle = new File(localUri).open(FileMode.ReadOnly);
  return (offset, length) => {
    handle.offset = offset;
    return Promise.resolve(handle.readBytes(length));
  };
}

export const gazetteerSearch = createGazetteerSearch(openGazetteer);
