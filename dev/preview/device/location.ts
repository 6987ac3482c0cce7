import type { Coordinates, LocationProvider, PermissionStatus } from '../../../src/device/types';

const POSITION_OPTIONS: PositionOptions = { timeout: 15_000 };
const PERMISSION_STATUSES: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'denied',
  denied: 'blocked',
};

function toCoordinates({ coords }: GeolocationPosition): Coordinates {
  return { lat: coords.latitude, lon: coords.longitude };
}

function getPosition(): Promise<Coordinates> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      position => resolve(toCoordinates(position)),
      error => reject(new Error(`geolocation failed with code ${error.code}`)),
      POSITION_OPTIONS,
    );
  });
}

async function checkPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return PERMISSION_STATUSES[state];
}

export const locationProvider: LocationProvider = {
  checkPermission,
  async requestPermission() {
    // A browser prompts only when a position is requested.
    await getPosition().catch(() => undefined);
    return checkPermission();
  },
  getPosition,
  watchPosition(onPosition, onError) {
    const watchId = navigator.geolocation.watchPosition(
      position => onPosition(toCoordinates(position)),
      () => onError(),
      POSITION_OPTIONS,
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
