import type { Services } from '@wildland/app/src/services/Services';

type FileServices = Pick<Services, 'fileStore' | 'pdfRasterizer'>;

/** Keeps a device's files under `directory`, because a browser has one file store for all devices. */
export function isolateFiles(
  { fileStore, pdfRasterizer }: FileServices,
  directory: string,
): FileServices {
  const resolvePath = (path: string): string => `${directory}/${path}`;
  return {
    fileStore: {
      readFile: (path) => fileStore.readFile(resolvePath(path)),
      writeFile: (path, bytes) => fileStore.writeFile(resolvePath(path), bytes),
      getFileSize: (path) => fileStore.getFileSize(resolvePath(path)),
      deleteFile: (path) => fileStore.deleteFile(resolvePath(path)),
      deleteDirectory: (path) => fileStore.deleteDirectory(resolvePath(path)),
      getFreeBytes: fileStore.getFreeBytes,
      getMapUrl: (path) => fileStore.getMapUrl(resolvePath(path)),
    },
    pdfRasterizer: {
      openPdf(path) {
        const { renderImages, closePdf } = pdfRasterizer.openPdf(resolvePath(path));
        return {
          closePdf,
          renderImages: (request) =>
            renderImages({
              ...request,
              images: request.images.map((image) => ({ ...image, path: resolvePath(image.path) })),
            }),
        };
      },
    },
  };
}
