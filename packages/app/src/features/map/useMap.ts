import { useEffect, useEffectEvent, useId, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/useRuntime';
import {
  getMapController,
  type MapController,
  type MapEvents,
  type MapState,
  type SceneSlot,
} from './MapController';
import type { MapScene } from './scene/mapScene';

export function useMap(): MapController {
  return getMapController(useRuntime());
}

export function useMapState<Value>(selectValue: (state: MapState) => Value): Value {
  return useStore(useMap().state, selectValue);
}

/** Draws `scene` on the main map while the component is mounted. `scene` must be memoized. */
export function useMapScene(slot: SceneSlot, scene: MapScene | null): void {
  const map = useMap();
  const id = useId();
  useLayoutEffect(() => map.setScene(id, slot, scene), [map, id, slot, scene]);
  useLayoutEffect(() => () => map.setScene(id, slot, null), [map, id, slot]);
}

export function useMapEvent<Name extends keyof MapEvents>(
  name: Name,
  handler: (value: MapEvents[Name]) => void,
): void {
  const map = useMap();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => map.addHandler(name, (value) => handleEvent(value)), [map, name]);
}
