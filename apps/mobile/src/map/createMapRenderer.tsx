import { setAccessToken } from '@rnmapbox/maps';
import type { MapRendererProps } from '@wildland/app/src/services/MapRenderer';
import { EmptyState } from '@wildland/app/src/ui/EmptyState';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ComponentType, ReactNode } from 'react';
import { MapboxRenderer } from './MapboxRenderer';

function MissingTokenMessage({ isInteractive }: MapRendererProps): ReactNode {
  return (
    isInteractive && (
      <EmptyState
        isCompact
        icon={KeyRound}
        title="The map needs a Mapbox token"
        message="Build the app with EXPO_PUBLIC_MAPBOX_TOKEN set. Everything else works without it."
      />
    )
  );
}

/** Mapbox needs a token even for other providers' tiles, and throws on Android without one. */
export function createMapRenderer(mapboxToken: string): ComponentType<MapRendererProps> {
  if (mapboxToken === '') return MissingTokenMessage;
  void setAccessToken(mapboxToken);
  return MapboxRenderer;
}
