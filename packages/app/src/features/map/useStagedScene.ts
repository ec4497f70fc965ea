import { useEffect, useMemo, useState } from 'react';
import { useRuntime } from '../../runtime/useRuntime';
import { buildGeoJsonSource, type MapScene } from './scene/mapScene';
import { splitLargeSources } from './scene/sourceParts';

const EMPTY_SOURCE = buildGeoJsonSource([]);

/**
 * A renderer blocks the JavaScript thread while it sends a source to the map engine. The returned
 * scene therefore takes on a large source of `scene` one part at a time, each in a task of its own.
 */
export function useStagedScene(scene: MapScene): MapScene {
  const { clock } = useRuntime();
  const splitScene = useMemo(() => splitLargeSources(scene), [scene]);
  const { sources, partIds } = splitScene;
  const [sentParts, setSentParts] = useState<MapScene['sources']>({});
  const currentEntries = Object.entries(sentParts).filter(([id]) => partIds.includes(id));
  if (currentEntries.length < Object.keys(sentParts).length) {
    setSentParts(Object.fromEntries(currentEntries));
  }

  const nextId = partIds.find((id) => sentParts[id] !== sources[id]);
  const nextPart = nextId === undefined ? undefined : sources[nextId];
  useEffect(() => {
    if (nextId === undefined || !nextPart) return;
    return clock.setTimer(() => setSentParts((parts) => ({ ...parts, [nextId]: nextPart })), 0);
  }, [clock, nextId, nextPart]);

  return useMemo(() => {
    const stagedSources = { ...splitScene.sources };
    for (const id of splitScene.partIds) stagedSources[id] = sentParts[id] ?? EMPTY_SOURCE;
    // The copies of the layers wait too, because the render that brings new features is already long.
    const { layers } = Object.keys(sentParts).length > 0 ? splitScene : scene;
    return { ...scene, sources: stagedSources, layers };
  }, [scene, splitScene, sentParts]);
}
