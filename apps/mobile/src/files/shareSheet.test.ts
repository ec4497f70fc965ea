import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { shareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { name: 'Ridge4.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) };

test('shares a local file with its name and MIME type', async () => {
  await shareSheet.shareFile(FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/Ridge4\.csv$/), {
    mimeType: 'text/csv',
    dialogTitle: 'Ridge4.csv',
  });
});

test('replaces an earlier file of the same name', async () => {
  await shareSheet.shareFile(FILE);

  await shareSheet.shareFile({ ...FILE, bytes: Uint8Array.of(9) });

  const [uri = ''] = jest.mocked(shareAsync).mock.lastCall ?? [];
  expect(await new File(uri).bytes()).toEqual(Uint8Array.of(9));
});

test('rejects when the sheet cannot open', async () => {
  jest
    .mocked(shareAsync)
    .mockRejectedValueOnce(new Error('Another share request is being processed'));

  await expect(shareSheet.shareFile(FILE)).rejects.toThrow('Another share request');
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareSheet.shareText('Join Ridge 4');

  expect(share).toHaveBeenCalledWith({ message: 'Join Ridge 4' });
});
