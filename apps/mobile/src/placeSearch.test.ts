import { encodeGazetteer } from '@wildland/core/places/encodeGazetteer';
import { Asset } from 'expo-asset';
import { File, FileMode, Paths } from 'expo-file-system';
import { placeSearch } from './placeSearch';

test('searches the bundled asset through a read-only file handle', async () => {
  const file = new File(Paths.cache, 'gazetteer.db');
  const chunks = encodeGazetteer([
    {
      name: 'Cañon City',
      category: 'Populated Place',
      regionCode: 'CO',
      position: [-105.24, 38.44],
    },
  ]);
  file.write(Uint8Array.from(chunks.flatMap((chunk) => [...chunk])));
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: file.uri }) } as Asset);
  const openFile = jest.spyOn(File.prototype, 'open');

  const places = await placeSearch.search('canon');

  expect(places).toMatchObject([{ formatted: 'Cañon City, CO, United States', lat: 38.44 }]);
  expect(openFile).toHaveBeenCalledWith(FileMode.ReadOnly);
});
