import './testing/mockMapboxModule';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  buildAnchorScene,
  buildGeoJsonSource,
  MAP_FONT_STACK,
  mergeScenes,
  type MapScene,
} from '@wildland/app/src/features/map/scene/mapScene';
import type { MapHandle, MapRendererProps } from '@wildland/app/src/services/MapRenderer';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createMapRenderer } from './createMapRenderer';

const MapboxRenderer = createMapRenderer('pk.test');
const TILES = { tiles: ['file:///tiles/{z}/{x}/{y}'], minzoom: 2, maxzoom: 14 };
const FEATURES: MapScene = {
  sources: { features: buildGeoJsonSource([]) },
  layers: [{ id: 'labels', type: 'symbol', source: 'features', layout: { 'text-size': 14 } }],
};

function buildRasterScene(id: string, maxzoom = 14): MapScene {
  return {
    sources: { [id]: { type: 'raster', ...TILES, maxzoom, tileSize: 256, bounds: [1, 2, 3, 4] } },
    layers: [{ id, type: 'raster', source: id }],
  };
}

function buildMap(
  scenes: MapScene[],
  props: Partial<MapRendererProps> = {},
  Renderer = MapboxRenderer,
) {
  return (
    <SafeAreaInsetsContext value={{ top: 50, right: 0, bottom: 0, left: 0 }}>
      <Renderer
        scene={mergeScenes(scenes)}
        initialCamera={{ center: [-119.5, 37.7], zoom: 13, bearingDeg: 0 }}
        isInteractive
        authorization={null}
        {...props}
      />
    </SafeAreaInsetsContext>
  );
}

/** The library creates its native views only after the first layout. */
function layOutMap() {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
}

function renderMap(scenes: MapScene[], props: Partial<MapRendererProps> = {}) {
  render(buildMap(scenes, props));
  layOutMap();
}

/** The library's native views whose names match `pattern`, in the order in which they mount. */
function listNativeViews(pattern: RegExp) {
  return screen.root.findAll(({ type }) => typeof type === 'string' && pattern.test(type));
}

function listNewLayerIds(updatedScenes: MapScene[]) {
  const previousLayers = listNativeViews(/Layer$/);
  screen.update(buildMap(updatedScenes));
  return listNativeViews(/Layer$/)
    .filter((layer) => !previousLayers.includes(layer))
    .map(({ props }) => props.id);
}

test('without a token it says so, and creates no native map', () => {
  render(buildMap([], {}, createMapRenderer('')));

  expect(screen.getByText('The map needs a Mapbox token')).toBeOnTheScreen();
  expect(listNativeViews(/^RNMBX/)).toEqual([]);
});

test('labels use glyph files on the device', () => {
  renderMap([FEATURES]);

  const { glyphs } = JSON.parse(listNativeViews(/MapView$/)[0].props.styleURL);
  const file = new File(
    glyphs.replace('{fontstack}', MAP_FONT_STACK.join()).replace('{range}', '0-255'),
  );
  expect(file.size).toBeGreaterThan(10_000);
  expect(JSON.stringify(listNativeViews(/SymbolLayer$/)[0].props.reactStyle.textFont)).toContain(
    MAP_FONT_STACK[0],
  );
});

test('on a Mapbox style, labels use that style’s font', () => {
  renderMap([{ ...FEATURES, nativeStyleUrl: 'mapbox://styles/mapbox/outdoors-v12' }]);

  expect(listNativeViews(/MapView$/)[0].props.styleURL).toBe('mapbox://styles/mapbox/outdoors-v12');
  expect(JSON.stringify(listNativeViews(/SymbolLayer$/)[0].props.reactStyle.textFont)).toContain(
    'DIN Pro Bold',
  );
});

test('passes a raster source its template, zoom range and bounds', () => {
  renderMap([buildRasterScene('base')]);

  expect(listNativeViews(/RasterSource$/)[0].props).toMatchObject({
    tileUrlTemplates: TILES.tiles,
    minZoomLevel: 2,
    maxZoomLevel: 14,
    tileSize: 256,
    sourceBounds: [1, 2, 3, 4],
  });
});

test('draws a layer of a vector source', () => {
  renderMap([
    {
      sources: { relief: { type: 'vector', ...TILES } },
      layers: [{ id: 'lines', type: 'line', source: 'relief', 'source-layer': 'contours' }],
    },
  ]);

  expect(listNativeViews(/VectorSource$/)[0].props.id).toBe('relief');
  expect(listNativeViews(/LineLayer$/)[0].props).toMatchObject({
    sourceID: 'relief',
    sourceLayerID: 'contours',
  });
});

test('passes an image source its file and corners', () => {
  const image = {
    url: 'file:///sheet.png',
    coordinates: [
      [0, 1],
      [1, 1],
      [1, 0],
      [0, 0],
    ],
  };

  renderMap([{ sources: { sheet: { type: 'image', ...image } }, layers: [] }]);

  expect(listNativeViews(/ImageSource$/)[0].props).toMatchObject(image);
});

test('mounts each layer after its source and its anchor', () => {
  renderMap([buildRasterScene('base'), buildAnchorScene('base'), FEATURES]);

  const views = listNativeViews(/(Source|Layer)$/);
  expect(views.map(({ type, props }) => [type, props.id, props.belowLayerID])).toEqual([
    ['RNMBXRasterSource', 'base', undefined],
    ['RNMBXShapeSource', 'features', undefined],
    ['RNMBXBackgroundLayer', 'anchor-base', undefined],
    ['RNMBXRasterLayer', 'base', 'anchor-base'],
    ['RNMBXSymbolLayer', 'labels', undefined],
  ]);
});

test('an inserted layer remounts those above it, up to the next anchor', () => {
  const upperScenes = [buildRasterScene('slope'), buildAnchorScene('overlay'), FEATURES];
  renderMap([buildRasterScene('base'), ...upperScenes]);

  const layerIds = listNewLayerIds([
    buildRasterScene('base'),
    buildRasterScene('hillshade'),
    ...upperScenes,
  ]);

  expect(layerIds).toEqual(['hillshade', 'slope']);
});

test('a changed tile source remounts its layer', () => {
  renderMap([buildRasterScene('base', 14)]);

  expect(listNewLayerIds([buildRasterScene('base', 16)])).toEqual(['base']);
});

test('does not serialize unchanged features again', () => {
  renderMap([FEATURES]);
  const { props } = listNativeViews(/ShapeSource$/)[0];

  screen.update(buildMap([buildRasterScene('base'), FEATURES]));

  expect(listNativeViews(/ShapeSource$/)[0].props).toBe(props);
});

test.each([
  ['https://api.example.com/tiles/terrain/1/0/0', true],
  ['https://api.mapbox.com/styles/v1/mapbox/outdoors-v12', false],
  ['https://api-example.com/tiles/terrain/1/0/0', false],
  ['https://maps.example.org/?from=https://api.example.com/tiles/', false],
])('the session token goes to %s: %s', (url, expected) => {
  renderMap([], {
    authorization: { urlPrefix: 'https://api.example.com/tiles/', token: 'secret' },
  });

  const [, header, { urlRegexp }] =
    NativeModules.RNMBXModule.addCustomHeaderWithOptions.mock.lastCall;
  expect(header).toBe('Bearer secret');
  expect(new RegExp(urlRegexp).test(url)).toBe(expected);
});

test('reports a long press on a repeated copy of the world within ±180°', () => {
  const onLongPress = jest.fn();
  renderMap([], { onLongPress });

  const payload = { type: 'Feature', geometry: { type: 'Point', coordinates: [240.5, 37.7] } };
  listNativeViews(/MapView$/)[0].props.onLongPress({ nativeEvent: { payload } });

  expect(onLongPress).toHaveBeenCalledWith([-119.5, 37.7]);
});

test('applies a camera movement that precedes the first layout', () => {
  const ref = createRef<MapHandle>();
  render(buildMap([], { ref }));
  act(() => ref.current?.moveCamera({ zoom: 16, bearingDeg: 0 }, 400));

  layOutMap();

  expect(NativeModules.RNMBXCameraModule.updateCameraStop).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ zoom: 16, heading: 0, duration: 400 }),
  );
});

test('turns off Mapbox telemetry', () => {
  renderMap([]);

  expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('positions the logo relative to the safe area on iOS', () => {
  renderMap([], { logoPosition: { top: 126, left: 12 } });

  const expectedTop = Platform.OS === 'android' ? 126 : 76;
  expect(listNativeViews(/MapView$/)[0].props.logoPosition.top).toBe(expectedTop);
});
