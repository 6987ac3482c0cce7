import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { createLocationProvider } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);
const TIMEOUT_ERROR = { code: 3, message: 'Location request timed out' } as GeolocationError;
const WATCH_ID = 1000;

const buildResponse = (latitude: number) =>
  ({ coords: { latitude, longitude: 17.19 } }) as GeolocationResponse;
const flushPromises = () => new Promise<void>(resolve => setImmediate(resolve));

beforeEach(() => {
  jest.useRealTimers();
  jest.resetAllMocks();
  geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(buildResponse(44.77)));
  geolocation.watchPosition.mockReturnValue(WATCH_ID);
});

it('leaves permission prompts to the app and never tracks in the background', () => {
  createLocationProvider();

  expect(geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    }),
  );
});

it('falls back to an approximate position when a precise one fails', async () => {
  geolocation.getCurrentPosition.mockImplementationOnce((_, onError) => onError?.(TIMEOUT_ERROR));

  expect(await createLocationProvider().getPosition()).toEqual({ lat: 44.77, lon: 17.19 });
  expect(geolocation.getCurrentPosition.mock.lastCall?.[2]?.enableHighAccuracy).toBe(false);
});

it('rejects when no position is available', async () => {
  geolocation.getCurrentPosition.mockImplementation((_, onError) => onError?.(TIMEOUT_ERROR));

  await expect(createLocationProvider().getPosition()).rejects.toThrow('code 3');
});

it('reports the current position and then each change', async () => {
  const onPosition = jest.fn();
  createLocationProvider().watchPosition(onPosition, jest.fn());
  await flushPromises();

  geolocation.watchPosition.mock.lastCall?.[0](buildResponse(44.8));

  expect(onPosition.mock.calls).toEqual([
    [{ lat: 44.77, lon: 17.19 }],
    [{ lat: 44.8, lon: 17.19 }],
  ]);
});

it('reports an error when the first position times out', async () => {
  geolocation.getCurrentPosition.mockImplementation((_, onError) => onError?.(TIMEOUT_ERROR));
  const onError = jest.fn();

  createLocationProvider().watchPosition(jest.fn(), onError);
  await flushPromises();

  expect(onError).toHaveBeenCalledTimes(1);
});

it('starts no watch for a subscriber that left before the first position', async () => {
  const onPosition = jest.fn();

  createLocationProvider().watchPosition(onPosition, jest.fn())();
  await flushPromises();

  expect(onPosition).not.toHaveBeenCalled();
  expect(geolocation.watchPosition).not.toHaveBeenCalled();
});

it('clears the watch only when the last subscriber leaves', async () => {
  const provider = createLocationProvider();
  const unsubscribeFirst = provider.watchPosition(jest.fn(), jest.fn());
  const unsubscribeSecond = provider.watchPosition(jest.fn(), jest.fn());
  await flushPromises();
  geolocation.clearWatch.mockClear();

  unsubscribeFirst();
  expect(geolocation.clearWatch).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
});
