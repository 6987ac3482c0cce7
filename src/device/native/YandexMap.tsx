import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Marker, Yamap, type Point, type YamapRef } from 'react-native-yamap-plus';
import type { MapViewProps } from '../componentTypes';
import mapPin from './images/mapPin.png';

const STREET_ZOOM = 15;
const REGION_ZOOM = 7;
const PIN_ANCHOR = { x: 0.5, y: 1 };
const UNSELECTED_PIN_SCALE = 0.75;

const toPoint = ({ lat, lon }: Point): Point => ({ lat, lon });

/** Never pass `followUser` or `showUserPosition`: even as false, they start the SDK's location layer. */
export function YandexMap(props: Omit<MapViewProps, 'onError'>) {
  const { markers, selectedMarkerId, isDark, onMarkerPress, onLoad } = props;
  const mapRef = useRef<YamapRef>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const selectedMarker = markers.find(({ id }) => id === selectedMarkerId);

  // iOS moves the camera whenever `initialRegion` changes, so it is computed once.
  const [initialRegion] = useState(() => {
    const center = selectedMarker ?? markers[0];
    return center && { ...toPoint(center), zoom: selectedMarker ? STREET_ZOOM : REGION_ZOOM };
  });

  const moveCamera = useEffectEvent(() => {
    if (selectedMarker) {
      mapRef.current?.setCenter(toPoint(selectedMarker), STREET_ZOOM);
    } else {
      mapRef.current?.fitMarkers(markers.map(toPoint), 0);
    }
  });

  // A new array of the same markers must not undo the user's panning.
  const cameraKey =
    selectedMarker?.id ??
    markers
      .map(({ id }) => id)
      .sort()
      .join();
  useEffect(() => {
    if (isLoaded) {
      moveCamera();
    }
  }, [isLoaded, cameraKey]);

  return (
    <Yamap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      nightMode={isDark}
      rotateGesturesDisabled
      tiltGesturesDisabled
      onMapLoaded={() => {
        setIsLoaded(true);
        onLoad();
      }}
    >
      {markers.map(marker => (
        <Marker
          key={marker.id}
          point={toPoint(marker)}
          source={mapPin}
          anchor={PIN_ANCHOR}
          scale={marker === selectedMarker ? 1 : UNSELECTED_PIN_SCALE}
          zIndex={marker === selectedMarker ? 2 : 1}
          handled
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </Yamap>
  );
}
