import { act, render, screen } from '@testing-library/react-native';
import type { RasterRequest } from '@wildland/core/pdf/rasterRequest';
import { getInfoAsync, readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { fileStore } from '../offline/fileStore';
import { pdfRasterizer } from './pdfRasterizer';

jest.mock('./PdfWebView', () => 'PdfWebView');
jest.mock('expo-file-system/legacy', () => ({
  getInfoAsync: jest.fn(),
  readAsStringAsync: jest.fn(),
  writeAsStringAsync: jest.fn(),
}));

jest.useFakeTimers();

const REQUEST: RasterRequest = {
  pageIndex: 0,
  jpegScale: 1,
  pageToCanvas: [1, 0, 0, -1, 0, 792],
  outline: [],
  images: [],
};

let session: ReturnType<typeof pdfRasterizer.openPdf>;

function getWebView() {
  return screen.UNSAFE_getByType('PdfWebView').props;
}

beforeEach(() => {
  session = pdfRasterizer.openPdf('maps/source.pdf');
  render(<pdfRasterizer.Host />);
});

afterEach(() => act(session.closePdf));

test('delivers a request that was made before the WebView loaded', async () => {
  void session.renderImages(REQUEST);

  expect(await getWebView().waitForRequest()).toBe(REQUEST);
});

test('delivers the next request to a waiting WebView', async () => {
  await Promise.all([session.renderImages(REQUEST), getWebView().completeRequest()]);
  const nextRequest = getWebView().waitForRequest();

  void session.renderImages({ ...REQUEST, pageIndex: 1 });

  expect(await nextRequest).toMatchObject({ pageIndex: 1 });
});

test('reads a part of the PDF as base64', async () => {
  await getWebView().readChunk(100, 50);

  expect(readAsStringAsync).toHaveBeenCalledWith(fileStore.getMapUrl('maps/source.pdf'), {
    encoding: 'base64',
    position: 100,
    length: 50,
  });
});

test('reports a PDF that is not stored', async () => {
  jest.mocked(getInfoAsync).mockResolvedValue({ exists: false });

  await expect(getWebView().getSizeBytes()).rejects.toThrow('No PDF is stored');
});

test('rejects a request when the WebView never loads', async () => {
  const result = session.renderImages(REQUEST);

  jest.advanceTimersByTime(60_000);

  await expect(result).rejects.toThrow('did not load');
});

test('sets no time limit once the WebView has loaded', async () => {
  jest.mocked(getInfoAsync).mockResolvedValue({ exists: true, size: 1000 });
  const result = session.renderImages(REQUEST);
  await getWebView().getSizeBytes();

  jest.advanceTimersByTime(60_000);
  await getWebView().completeRequest();

  await expect(result).resolves.toBeUndefined();
});

test('saves an image where the map loads it', async () => {
  await getWebView().saveImage('maps/0/overview', 'AQID');

  expect(writeAsStringAsync).toHaveBeenCalledWith(fileStore.getMapUrl('maps/0/overview'), 'AQID', {
    encoding: 'base64',
  });
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  '%s rejects the running request and later ones',
  async (eventName) => {
    const result = session.renderImages(REQUEST);

    getWebView().dom[eventName]();

    await expect(result).rejects.toThrow('process ended');
    await expect(session.renderImages(REQUEST)).rejects.toThrow('process ended');
  },
);

test('closing the PDF removes its WebView', () => {
  act(session.closePdf);

  expect(screen.toJSON()).toBeNull();
});
