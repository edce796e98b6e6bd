import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';

import type { Coordinates } from '../device/types';

export type MapStyle = StyleSpecification;

/** Screen points; `y` grows downward. */
export interface Point {
  x: number;
  y: number;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapMarker {
  id: string;
  location: Coordinates;
  /** From `location` to the centre of `content`. */
  offset?: Point;
  content: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  mapStyle: MapStyle;
  /** The map moves here whenever this object is replaced. Gestures move it freely in between. */
  camera: MapCamera;
  /** A later marker is drawn above an earlier one. */
  markers: MapMarker[];
  /** Called when a gesture or an animation has ended. */
  onCameraChange: (camera: MapCamera) => void;
  onPress: (location: Coordinates) => void;
}
