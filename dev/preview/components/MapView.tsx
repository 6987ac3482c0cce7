import { useEffect, useEffectEvent } from 'react';
import type { MapMarker, MapViewProps } from '../../../src/device/componentTypes';
import mapPinUrl from '../../brand/mapPin.svg';
import { previewOptions } from '../previewOptions';
import { SimulatedCrashError } from '../SimulatedCrashError';
import { SchematicMap } from './SchematicMap';

/** Share of the map's width and height that the markers span. */
const MARKER_SPAN_PERCENT = 72;

function getRange(values: number[]) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { center: (min + max) / 2, size: max - min || 1 };
}

function createProjection(markers: MapMarker[], selectedMarker: MapMarker | undefined) {
  const latRange = getRange(markers.map(({ lat }) => lat));
  const lonRange = getRange(markers.map(({ lon }) => lon));
  const center = selectedMarker ?? { lat: latRange.center, lon: lonRange.center };
  const spanPercent = selectedMarker ? MARKER_SPAN_PERCENT * 4 : MARKER_SPAN_PERCENT;
  return ({ lat, lon }: MapMarker) => ({
    left: `${50 + ((lon - center.lon) / lonRange.size) * spanPercent}%`,
    top: `calc(${50 - ((lat - center.lat) / latRange.size) * spanPercent}% + 20px)`,
  });
}

export function MapView(props: MapViewProps) {
  const { markers, selectedMarkerId, isDark, onMarkerPress } = props;
  const reportStatus = useEffectEvent(
    previewOptions.isMapUnavailable ? props.onError : props.onLoad,
  );
  useEffect(() => reportStatus(), []);

  if (previewOptions.isMapCrashing) {
    throw new SimulatedCrashError('URL parameter map is "crash"');
  }
  if (previewOptions.isMapUnavailable) {
    return null;
  }

  const projectMarker = createProjection(
    markers,
    markers.find(({ id }) => id === selectedMarkerId),
  );
  return (
    <div className="map" data-testid="map">
      <SchematicMap isDark={isDark} />
      {markers.map(marker => {
        const isSelected = marker.id === selectedMarkerId;
        const Element = onMarkerPress ? 'button' : 'span';
        return (
          <Element
            key={marker.id}
            className="map-marker"
            role={onMarkerPress ? undefined : 'img'}
            aria-label={marker.label}
            style={{ ...projectMarker(marker), zIndex: Number(isSelected) }}
            onClick={() => onMarkerPress?.(marker.id)}
          >
            <img src={mapPinUrl} alt="" width={isSelected ? 40 : 30} />
          </Element>
        );
      })}
    </div>
  );
}
