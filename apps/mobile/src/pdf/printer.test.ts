import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { printer } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const FILE = { name: 'map.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(1, 2, 3) };

test('opens the dialog with a local copy of the PDF', async () => {
  await printer.printPdf(FILE, 'landscape');

  const [{ uri, orientation }] = jest.mocked(printAsync).mock.lastCall;
  expect([await new File(uri).bytes(), orientation]).toEqual([FILE.bytes, 'landscape']);
});

test('resolves when the user cancels', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValueOnce(
      Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
    );

  await expect(printer.printPdf(FILE, 'portrait')).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No print service'));

  await expect(printer.printPdf(FILE, 'portrait')).rejects.toThrow('No print service');
});
