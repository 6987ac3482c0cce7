import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type { Coordinates, LocationProvider } from '../types';
import { locationPermission } from './locationPermission';

const PRECISE_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 6000,
  maximumAge: 30_000,
  distanceFilter: 0,
};
const APPROXIMATE_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 12_000,
  maximumAge: 120_000,
  distanceFilter: 0,
};
const WATCH_OPTIONS = { ...APPROXIMATE_OPTIONS, distanceFilter: 50 };

interface Subscriber {
  onPosition: (position: Coordinates) => void;
  onError: () => void;
}

function toCoordinates({ coords }: GeolocationResponse): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });

  // All subscribers share one watch: the library reuses the id of a watch that is still active.
  const subscribers = new Set<Subscriber>();
  let watchId: number | undefined;

  function stopWatch() {
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  }

  function restartWatch() {
    stopWatch();
    if (subscribers.size > 0) {
      watchId = Geolocation.watchPosition(
        response => subscribers.forEach(({ onPosition }) => onPosition(toCoordinates(response))),
        () => subscribers.forEach(({ onError }) => onError()),
        WATCH_OPTIONS,
      );
    }
  }

  /** On iOS a single request overwrites the options of a running watch, so the watch restarts after it. */
  function requestPosition(options: GeolocationOptions): Promise<Coordinates> {
    return new Promise<Coordinates>((resolve, reject) => {
      Geolocation.getCurrentPosition(
        response => resolve(toCoordinates(response)),
        ({ code, message }) =>
          reject(new Error(`geolocation failed with code ${code}: ${message}`)),
        options,
      );
    }).finally(restartWatch);
  }

  return {
    ...locationPermission,
    // High accuracy fails indoors and under an approximate-only grant, and the library has no fallback.
    getPosition: () =>
      requestPosition(PRECISE_OPTIONS).catch(() => requestPosition(APPROXIMATE_OPTIONS)),
    watchPosition(onPosition, onError) {
      const subscriber = { onPosition, onError };
      subscribers.add(subscriber);
      // An Android watch neither reports the last known position nor times out.
      requestPosition(APPROXIMATE_OPTIONS).then(
        position => subscribers.has(subscriber) && onPosition(position),
        () => subscribers.has(subscriber) && onError(),
      );
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
