import { AppState, type AppStateStatus } from 'react-native';
import { createAppLifecycle } from './appLifecycle';

const addEventListener = jest.spyOn(AppState, 'addEventListener');
const appLifecycle = createAppLifecycle();
const subscription = { remove: jest.fn() };
const listener = jest.fn();

function emitStates(...states: AppStateStatus[]): void {
  for (const state of states) addEventListener.mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  addEventListener.mockReturnValue(subscription);
});

describe.each(['onForeground', 'onBackground'] as const)('%s', (method) => {
  it('fires once when the user leaves the app and returns', () => {
    appLifecycle[method](listener);

    emitStates('inactive', 'background', 'inactive', 'active');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('ignores a system prompt on iOS', () => {
    appLifecycle[method](listener);

    emitStates('inactive', 'active');

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes the native listener on unsubscribe', () => {
    const unsubscribe = appLifecycle[method](listener);

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

it('reports the foreground to a listener that subscribed in the background', () => {
  AppState.currentState = 'background';
  appLifecycle.onForeground(listener);

  emitStates('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports the background before the app returns', () => {
  appLifecycle.onBackground(listener);

  emitStates('background');

  expect(listener).toHaveBeenCalledTimes(1);
});
