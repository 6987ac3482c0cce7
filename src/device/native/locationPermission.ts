import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type { Permission, PermissionStatus } from '../types';

// Android 12 ignores a request for precise location that does not include approximate location.
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

function combineStatuses(statusByPermission: Record<string, NativeStatus>): PermissionStatus {
  const statuses = Object.values(statusByPermission);
  if (statuses.includes('granted')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export const locationPermission: Permission = {
  checkPermission: () => checkMultiple(LOCATION_PERMISSIONS).then(combineStatuses),
  requestPermission: () => requestMultiple(LOCATION_PERMISSIONS).then(combineStatuses),
};
