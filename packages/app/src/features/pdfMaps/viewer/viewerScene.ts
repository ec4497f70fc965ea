import type { ThemeName } from '../../../ui/themes';
import { getRasterPaint } from '../../layers/nightPaint';
import {
  buildAnchorScene,
  mergeScenes,
  type MapScene,
  type SceneLayer,
} from '../../map/scene/mapScene';

/** At night the page is a negative, because red ink on white paper vanishes in red light. */
export function buildViewerScene(
  imageScenes: (MapScene | null)[],
  backdropColor: string,
  themeName: ThemeName,
): MapScene {
  const { sources, layers } = mergeScenes(imageScenes.filter((scene) => scene !== null));
  const backdrop: SceneLayer = {
    id: 'backdrop',
    type: 'background',
    paint: { 'background-color': backdropColor },
  };
  const imageLayers = layers.map((layer) =>
    layer.type === 'raster'
      ? { ...layer, paint: { ...layer.paint, ...getRasterPaint('map', themeName) } }
      : layer,
  );
  return mergeScenes([{ sources, layers: [backdrop, ...imageLayers] }, buildAnchorScene('page')]);
}
