import { canUseBaseMap, FREE_BASE_MAP_ID, type BaseMapId } from '@wildland/core/tiles/baseMaps';
import type { TileLayerId } from '@wildland/core/tiles/tileLayers';
import { useMemo } from 'react';
import { useCapabilities } from '../../runtime/useSession';
import { useSetting, useSettingValue } from '../../runtime/useSetting';
import { unitSystemSetting } from '../settings/displaySettings';
import { defineLayerSetting, type LayerSettings } from './layerSettings';
import { getOverlayLayerId, OVERLAY_IDS, OVERLAYS, type OverlayId } from './overlays';

export interface ActiveOverlay {
  id: OverlayId;
  opacity: number;
  /** Null for an overlay without tiles. */
  layerId: TileLayerId | null;
}

interface Layers {
  /** The chosen base map and overlays, as far as the subscription allows them. */
  baseMapId: BaseMapId;
  overlays: ActiveOverlay[];
  settings: LayerSettings;
  updateSettings: (changes: Partial<LayerSettings>) => void;
}

/** The layers of an incident's map, or of the personal map for null. */
export function useLayers(incidentId: string | null): Layers {
  const [settings, setSettings] = useSetting(
    useMemo(() => defineLayerSetting(incidentId), [incidentId]),
  );
  const unitSystem = useSettingValue(unitSystemSetting);
  const capabilities = useCapabilities();
  const overlayIds = capabilities.canUseOverlays ? settings.overlayIds : [];

  return {
    baseMapId: canUseBaseMap(settings.baseMapId, capabilities)
      ? settings.baseMapId
      : FREE_BASE_MAP_ID,
    overlays: OVERLAY_IDS.filter((id) => overlayIds.includes(id)).map((id) => ({
      id,
      opacity: settings.opacities[id] ?? OVERLAYS[id].defaultOpacity,
      layerId: getOverlayLayerId(id, unitSystem),
    })),
    settings,
    updateSettings: (changes) => setSettings({ ...settings, ...changes }),
  };
}
