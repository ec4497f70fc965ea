import { containsPoint } from '@wildland/core/geo/rectangles';
import { getMemberName } from '@wildland/core/model/member';
import { buildDistanceRing } from '@wildland/core/overlays/distanceRings';
import { formatRadius, getRadiusM } from '@wildland/core/overlays/ringRadius';
import type { PageSetup } from '@wildland/core/print/pageSetup';
import { choosePrintBaseMap } from '@wildland/core/print/printBaseMap';
import type { PrintJob } from '@wildland/core/print/printJob';
import { BASE_MAP_NAMES } from '@wildland/core/tiles/baseMaps';
import { router } from 'expo-router';
import { createStore } from 'zustand';
import { memoizePerRuntime } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/useRuntime';
import { useSession } from '../../runtime/useSession';
import { useVisibleFeatures } from '../editor/useHiddenCategories';
import { OVERLAYS } from '../layers/overlays';
import { useRings } from '../layers/rings/useRings';
import { useLayers } from '../layers/useLayers';
import { useMapContent } from '../map/useMapContent';
import { useRegions } from '../offline/useRegions';
import { usePdfMaps } from '../pdfMaps/usePdfMaps';
import { coordinateFormatSetting, unitSystemSetting } from '../settings/displaySettings';
import { useIsOffline } from '../sync/useIsOffline';
import { buildPdfLayers, buildTileLayer } from './printLayers';

type PageChoices = PageSetup & Pick<PrintJob, 'title' | 'center' | 'scale'>;

export interface PreviewRequest {
  job: PrintJob;
  baseMapNotice: string | null;
}

export const getPreviewStore = memoizePerRuntime(() =>
  createStore<PreviewRequest | null>(() => null),
);

/** Returns a function that previews what the main map shows at that moment. */
export function useOpenPreview(): (choices: PageChoices) => void {
  const runtime = useRuntime();
  const { account } = useSession();
  const { incident, incidentId } = useMapContent();
  const { baseMapId: chosenBaseMapId, overlays } = useLayers(incidentId);
  const { center: ringCenter, radii } = useRings();
  const features = useVisibleFeatures();
  const pdfs = usePdfMaps() ?? [];
  const regions = useRegions();
  const isOffline = useIsOffline();

  function buildRings(): PrintJob['rings'] {
    const { position } = ringCenter;
    if (!position || !overlays.some(({ id }) => id === 'rings')) return [];
    return radii.map((radius) => ({
      label: formatRadius(radius),
      path: buildDistanceRing(position, getRadiusM(radius)),
    }));
  }

  return (choices) => {
    const { center } = choices;
    const storedIds = regions
      .filter(({ state, bounds }) => state === 'ready' && containsPoint(bounds, center))
      .map((region) => region.baseMapId);
    const { baseMapId, notice } = choosePrintBaseMap(chosenBaseMapId, {
      center,
      storedIds,
      isOffline,
    });
    const job: PrintJob = {
      ...choices,
      incident,
      author: account && getMemberName(account),
      timeMs: runtime.clock.getTimeMs(),
      unitSystem: runtime.settings.getValue(unitSystemSetting),
      coordinateFormat: runtime.settings.getValue(coordinateFormatSetting),
      layers: [
        buildTileLayer(runtime, {
          layerId: baseMapId,
          name: BASE_MAP_NAMES[baseMapId].name,
          opacity: 1,
          center,
          isOffline,
        }),
        ...pdfs
          .filter(({ isVisible }) => isVisible)
          .flatMap((pdf) => buildPdfLayers(runtime.services.fileStore, pdf)),
        ...overlays.flatMap(({ id, layerId, opacity }) =>
          layerId
            ? buildTileLayer(runtime, {
                layerId,
                name: OVERLAYS[id].name,
                opacity,
                center,
                isOffline,
              })
            : [],
        ),
      ],
      rings: buildRings(),
      features,
    };
    getPreviewStore(runtime).setState({ job, baseMapNotice: notice }, true);
    router.push('/print');
  };
}
