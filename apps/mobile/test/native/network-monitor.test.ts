import { createNetworkMonitor } from '@/platform/native/network-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});

it('returns the function that removes the listener', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValueOnce(removeListener);

  expect(createNetworkMonitor().subscribe(jest.fn())).toBe(removeListener);
});

it('disables the third-party reachability request', () => {
  createNetworkMonitor();

  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
