// The part of react-native-yamap-plus that the app uses. The package ships TypeScript source
// that does not compile, so `paths` in tsconfig.json points its name here.
import type { ComponentType, RefAttributes } from 'react';
import type { ImageSourcePropType, ViewProps } from 'react-native';

export interface Point {
  lat: number;
  lon: number;
}

export interface YamapRef {
  setCenter(center: Point, zoom: number): void;
  fitMarkers(points: Point[], durationSeconds: number): void;
}

interface YamapProps extends ViewProps {
  initialRegion?: Point & { zoom: number };
  nightMode?: boolean;
  rotateGesturesDisabled?: boolean;
  tiltGesturesDisabled?: boolean;
  onMapLoaded?: () => void;
}

interface MarkerProps {
  point: Point;
  source: ImageSourcePropType;
  anchor?: { x: number; y: number };
  scale?: number;
  zIndex?: number;
  /** Stops the press from reaching the markers below. */
  handled?: boolean;
  onPress?: () => void;
}

export const Yamap: ComponentType<YamapProps & RefAttributes<YamapRef>>;
export const Marker: ComponentType<MarkerProps>;
export const YamapInstance: { init(apiKey: string): Promise<void> };
