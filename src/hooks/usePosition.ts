import { useEffect, useState } from 'react';
import type { Coordinates } from '../device/types';
import { calculateDistanceKm } from '../utils/distance';
import { useIsScreenActive } from './useIsScreenActive';
import { usePermission } from './usePermission';
import { useDeviceState, useRuntime } from './useRuntime';

const MIN_MOVE_KM = 0.1;

/** Follows the phone's position while the screen is active and permission is granted. Never prompts. */
export function usePosition() {
  const { device, deviceStateStore } = useRuntime();
  const permission = usePermission(device.location);
  const isScreenActive = useIsScreenActive();
  const position = useDeviceState(state => state.position);
  const [hasFailed, setHasFailed] = useState(false);
  const isGranted = permission.status === 'granted';

  useEffect(() => {
    if (!isGranted || !isScreenActive) {
      return;
    }
    let hasCurrentPosition = false;
    function updatePosition(nextPosition: Coordinates) {
      hasCurrentPosition = true;
      const previous = deviceStateStore.getState().position;
      if (!previous || calculateDistanceKm(previous, nextPosition) > MIN_MOVE_KM) {
        deviceStateStore.setState({ position: nextPosition });
      }
    }
    function handleError() {
      setHasFailed(true);
      // A position from an earlier watch may be hours old, and would name the wrong nearest unit.
      if (!hasCurrentPosition) {
        deviceStateStore.setState({ position: null });
      }
    }
    setHasFailed(false);
    return device.location.watchPosition(updatePosition, handleError);
  }, [device, deviceStateStore, isGranted, isScreenActive]);

  return {
    permission,
    position: isGranted ? position : null,
    isUnavailable: isGranted && hasFailed && !position,
  };
}
