import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetworkState } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));

const buildState = (isConnected: boolean | null) =>
  ({ isConnected, isInternetReachable: false }) as NetInfoState;

it('turns the reachability probe off', () => {
  createNetworkState();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', async (isConnected, expected) => {
  jest.mocked(NetInfo.refresh).mockResolvedValue(buildState(isConnected));

  expect(await createNetworkState().isOnline()).toBe(expected);
});

it('counts a failed read as online', async () => {
  jest.mocked(NetInfo.refresh).mockRejectedValue(new Error('unavailable'));

  expect(await createNetworkState().isOnline()).toBe(true);
});

it('reports a lost connection to a subscriber', () => {
  const listener = jest.fn();
  createNetworkState().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](buildState(false));

  expect(listener).toHaveBeenCalledWith(false);
});
