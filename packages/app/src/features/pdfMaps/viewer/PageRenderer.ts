import type { Bounds } from '@wildland/core/model/geometry';
import { buildPageViewRequest } from '@wildland/core/pdf/pageView';
import type { PageLayout } from '@wildland/core/pdf/pdfMap';
import { Dimensions } from 'react-native';
import { memoizePerRuntime, type Runtime } from '../../../runtime/runtime';
import type { PdfSession } from '../../../services/PdfRasterizer';
import type { MapScene } from '../../map/scene/mapScene';

const VIEWS_DIRECTORY = 'pdf-views';

/** A path in the file store, or the content of a PDF that is not stored. */
export type PdfSource = string | Uint8Array;

/** The app may have been killed with a viewer open. */
const deleteLeftoverViews = memoizePerRuntime(({ services }) =>
  services.fileStore.deleteDirectory(VIEWS_DIRECTORY),
);

/** The map has no mipmaps for an image, so one much finer than the screen would look jagged. */
function getImageSizePx(): number {
  const { width, height, scale } = Dimensions.get('window');
  return Math.max(width, height) * scale;
}

/** Renders parts of one PDF's pages for a viewer, into files that last until it closes. */
export class PageRenderer {
  private readonly directory: string;
  private session: PdfSession | null = null;
  private queueTail: Promise<unknown>;
  private imageCount = 0;

  constructor(
    private readonly runtime: Runtime,
    private readonly source: PdfSource,
  ) {
    this.directory = `${VIEWS_DIRECTORY}/${runtime.generateId()}`;
    this.queueTail = deleteLeftoverViews(runtime);
  }

  /** A scene with an image of `bounds`; null if `signal` has aborted by then. */
  renderScene(layout: PageLayout, bounds: Bounds, signal: AbortSignal): Promise<MapScene | null> {
    return this.enqueueTask(async () => {
      const scene = signal.aborted ? null : await this.renderImage(layout, bounds);
      return signal.aborted ? null : scene;
    });
  }

  closePdf(): Promise<void> {
    return this.enqueueTask(() => {
      this.closeSession();
      return this.runtime.services.fileStore.deleteDirectory(this.directory);
    });
  }

  private async renderImage(layout: PageLayout, bounds: Bounds): Promise<MapScene> {
    const id = `page-image-${this.imageCount++}`;
    const path = `${this.directory}/${id}`;
    this.session ??= await this.openSession();
    try {
      await this.session.renderImages(
        buildPageViewRequest(layout, bounds, { path, sizePx: getImageSizePx() }),
      );
    } catch (error) {
      // A session whose process the system has ended would fail every later request too.
      this.closeSession();
      throw error;
    }

    const [west, south, east, north] = bounds;
    const url = this.runtime.services.fileStore.getMapUrl(path);
    return {
      sources: {
        [id]: {
          type: 'image',
          url,
          coordinates: [
            [west, north],
            [east, north],
            [east, south],
            [west, south],
          ],
        },
      },
      layers: [{ id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } }],
    };
  }

  private async openSession(): Promise<PdfSession> {
    const { fileStore, pdfRasterizer } = this.runtime.services;
    if (typeof this.source === 'string') return pdfRasterizer.openPdf(this.source);
    const path = `${this.directory}/source.pdf`;
    await fileStore.writeFile(path, this.source);
    return pdfRasterizer.openPdf(path);
  }

  private closeSession(): void {
    this.session?.closePdf();
    this.session = null;
  }

  private enqueueTask<Value>(runTask: () => Promise<Value>): Promise<Value> {
    const result = this.queueTail.then(runTask, runTask);
    this.queueTail = result;
    return result;
  }
}
