import { MAP_BACKGROUND_LAYER, mergeScenes } from '@wildland/app/src/features/map/scene/mapScene';
import type { MapRendererProps } from '@wildland/app/src/services/MapRenderer';
import type { Map as MapLibreMap } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { applyScene, loadSceneImages } from './applyScene';
import { createMap } from './createMap';

// It arrives with the first scene, because without that scene's shade it is bright in night red.
const BACKGROUND_SCENE = { sources: {}, layers: [MAP_BACKGROUND_LAYER] };

export function MapLibreRenderer(props: MapRendererProps): ReactNode {
  const { ref, scene } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const propsRef = useRef(props);
  const appliedSceneRef = useRef(mergeScenes([]));
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current, () => propsRef.current);
    mapRef.current = map;
    appliedSceneRef.current = mergeScenes([]);
    map.on('style.load', () => setIsStyleLoaded(true));
    return () => {
      setIsStyleLoaded(false);
      map.remove();
    };
  }, []);

  useEffect(() => {
    const map = mapRef.current;
    if (!map || !isStyleLoaded) return;
    const controller = new AbortController();
    void loadSceneImages(map, scene, controller.signal).then(() => {
      if (controller.signal.aborted) return;
      const fullScene = mergeScenes([BACKGROUND_SCENE, scene]);
      applyScene(map, appliedSceneRef.current, fullScene);
      appliedSceneRef.current = fullScene;
    });
    return () => controller.abort();
  }, [scene, isStyleLoaded]);

  const cursor = props.mouse?.cursor ?? 'grab';
  useEffect(() => {
    // MapLibre's own `grab` cursor closes its hand during a drag.
    mapRef.current?.getCanvas().style.setProperty('cursor', cursor === 'grab' ? null : cursor);
  }, [cursor]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ center, zoom, bearingDeg }, duration) {
        mapRef.current?.easeTo({
          duration,
          ...(center && { center: [center[0], center[1]] }),
          ...(zoom !== undefined && { zoom }),
          ...(bearingDeg !== undefined && { bearing: bearingDeg }),
        });
      },
    }),
    [],
  );

  return <div ref={containerRef} aria-busy style={{ position: 'absolute', inset: 0 }} />;
}
