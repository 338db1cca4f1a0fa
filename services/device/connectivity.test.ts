import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';
import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

function emitState(isConnected: boolean | null): void {
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  netInfo.addEventListener.mock.lastCall?.[0](state);
}

beforeEach(() => jest.resetAllMocks());

it('is online until the system reports a state', () => {
  expect(createConnectivity(createFakeAppLifecycle()).isOnline()).toBe(true);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const connectivity = createConnectivity(createFakeAppLifecycle());

  emitState(isConnected);

  expect(connectivity.isOnline()).toBe(expected);
});

it('notifies a listener only of changes', () => {
  const listener = jest.fn();
  createConnectivity(createFakeAppLifecycle()).onChange(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity(createFakeAppLifecycle()).onChange(listener);

  unsubscribe();
  emitState(false);

  expect(listener).not.toHaveBeenCalled();
});

it('disables the reachability requests', () => {
  createConnectivity(createFakeAppLifecycle());

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

it('refreshes the state on return to the foreground', () => {
  const appLifecycle = createFakeAppLifecycle();
  createConnectivity(appLifecycle);

  appLifecycle.emitForeground();

  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});
