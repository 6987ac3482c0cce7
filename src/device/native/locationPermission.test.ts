import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { locationPermission } from './locationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

it("requests the platform's location permissions together", async () => {
  await locationPermission.requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith(
    Platform.select({
      android: [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION] as string[],
      ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
    }),
  );
});

it.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('maps precise %s and approximate %s to %s', async (precise, approximate, expected) => {
  (checkMultiple as jest.Mock).mockResolvedValue({
    [ACCESS_FINE_LOCATION]: precise,
    [ACCESS_COARSE_LOCATION]: approximate,
  });

  expect(await locationPermission.checkPermission()).toBe(expected);
});
