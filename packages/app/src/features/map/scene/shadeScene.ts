import type { ThemeName } from '../../../ui/themes';
import type { MapScene } from './mapScene';

function buildShadeScene(opacity: number): MapScene {
  return {
    sources: {},
    layers: [
      {
        id: 'shade',
        type: 'background',
        paint: { 'background-color': '#000000', 'background-opacity': opacity },
      },
    ],
  };
}

/** Dims the base map and overlays, which are drawn for daylight, beneath the incident's features. */
export const SHADE_SCENES: Record<ThemeName, MapScene> = {
  light: buildShadeScene(0),
  dark: buildShadeScene(0.2),
  // Night red inverts them instead.
  nightRed: buildShadeScene(0),
};
