import { act } from '@testing-library/react-native';
import type { Camera } from '@wildland/core/geo/camera';
import type { Position } from '@wildland/core/model/geometry';
import { useImperativeHandle } from 'react';
import type { MapRendererProps } from '../services/MapRenderer';

/** A renderer that records what the main map is asked to draw, and sends it the user's gestures. */
export class FakeMap {
  props!: MapRendererProps;
  camera!: Camera;

  Renderer = createRenderer(this);

  /** The GeoJSON features of every source whose id starts with `sourceIdPrefix`. */
  getFeatures(sourceIdPrefix = 'features') {
    return Object.entries(this.props.scene.sources)
      .filter(([id]) => id.startsWith(sourceIdPrefix))
      .flatMap(([, source]) => (source.type === 'geojson' ? source.data.features : []));
  }

  getFeatureNames() {
    return this.getFeatures().map((feature) => feature.properties?.name);
  }

  pressAt(position: Position) {
    act(() => this.props.onPress?.(position));
  }

  longPressAt(position: Position) {
    act(() => this.props.onLongPress?.(position));
  }

  panTo(center: Position, zoom = 15) {
    act(() => this.changeCamera({ center, zoom }, true));
  }

  changeCamera(camera: Partial<Camera>, isGesture: boolean) {
    this.camera = { ...this.camera, ...camera };
    this.props.onCameraChange?.(this.camera, isGesture);
  }
}

function createRenderer(map: FakeMap) {
  return function FakeMapRenderer(props: MapRendererProps) {
    if (props.isInteractive) {
      map.props = props;
      map.camera ??= props.initialCamera;
    }
    useImperativeHandle(props.ref, () => ({
      moveCamera(camera) {
        if (props.isInteractive) map.changeCamera(camera, false);
      },
    }));
    return null;
  };
}
