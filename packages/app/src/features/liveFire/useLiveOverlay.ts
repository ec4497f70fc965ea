import { fireFeed, heatFeed, type LiveFeed } from '@wildland/core/liveFire/liveFeeds';
import * as v from 'valibot';
import { defineSetting, type Setting } from '../../data/SettingsStore';
import { useCapabilities } from '../../runtime/useSession';
import { useSetting } from '../../runtime/useSetting';
import { useMapState } from '../map/useMap';
import { useLiveFeed, type FeedState } from './useLiveFeed';

export interface LiveOverlay<Item = unknown> {
  name: string;
  credit: string;
  feed: LiveFeed<Item>;
  isOnSetting: Setting<boolean>;
}

export const FIRE_OVERLAY = {
  name: 'Official fires',
  credit: 'NIFC / WFIGS',
  feed: fireFeed,
  isOnSetting: defineSetting('isFireOverlayOn', v.boolean(), false),
};

export const HEAT_OVERLAY = {
  name: 'Satellite heat',
  credit: 'NASA FIRMS',
  feed: heatFeed,
  isOnSetting: defineSetting('isHeatOverlayOn', v.boolean(), false),
};

interface OverlayState<Item> extends FeedState<Item> {
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

/** An overlay's data around the center of the map. `copy` is null while the overlay is off. */
export function useLiveOverlay<Item>({ feed, isOnSetting }: LiveOverlay<Item>): OverlayState<Item> {
  const [isSelected, setIsOn] = useSetting(isOnSetting);
  const isOn = useCapabilities().canUseOverlays && isSelected;
  // Rounded, so that a pan does not re-render on every frame.
  const lon = useMapState(({ camera }) => Number(camera.center[0].toFixed(1)));
  const lat = useMapState(({ camera }) => Number(camera.center[1].toFixed(1)));
  return { ...useLiveFeed(feed, isOn ? [lon, lat] : null), isOn, setIsOn };
}
