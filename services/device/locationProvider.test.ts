import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createLocationProvider } from './locationProvider';
import { buildPermissionResponse } from '@/tests/support/deviceBuilders';

jest.mock('expo-location');

const location = jest.mocked(Location);
const provider = createLocationProvider();
const subscription = { remove: jest.fn() };
const onPosition = jest.fn();
const onError = jest.fn();

function buildLocation(latitude: number, longitude: number): Location.LocationObject {
  return { timestamp: 0, coords: { latitude, longitude } as Location.LocationObjectCoords };
}

async function waitUntilWatching(): Promise<void> {
  await waitFor(() => expect(location.watchPositionAsync).toHaveBeenCalled());
}

function emitLocation(latitude: number, longitude: number): void {
  location.watchPositionAsync.mock.lastCall?.[1](buildLocation(latitude, longitude));
}

beforeEach(() => {
  jest.resetAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.watchPositionAsync.mockResolvedValue(subscription);
});

describe.each([
  ['getPermission', location.getForegroundPermissionsAsync],
  ['requestPermission', location.requestForegroundPermissionsAsync],
] as const)('%s', (method, nativeMethod) => {
  it.each(['granted', 'denied', 'undetermined'] as const)('reports %s', async (state) => {
    nativeMethod.mockResolvedValue(buildPermissionResponse(state));

    expect(await provider[method]()).toBe(state);
  });

  it('reports denied while location services are off', async () => {
    nativeMethod.mockResolvedValue(buildPermissionResponse('granted'));
    location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await provider[method]()).toBe('denied');
  });
});

describe('watchPosition', () => {
  it('emits the last known position, then live updates', async () => {
    location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(53, 9));
    provider.watchPosition(onPosition, onError);
    await waitUntilWatching();

    emitLocation(54, 10);

    expect(onPosition.mock.calls).toEqual([[{ lat: 53, lng: 9 }], [{ lat: 54, lng: 10 }]]);
  });

  it('watches although reading the last known position failed', async () => {
    location.getLastKnownPositionAsync.mockRejectedValue(new Error('Position unavailable'));

    provider.watchPosition(onPosition, onError);
    await waitUntilWatching();

    expect(onError).not.toHaveBeenCalled();
  });

  it('reports a watch that cannot start', async () => {
    location.watchPositionAsync.mockRejectedValue(new Error('Missing permission'));

    provider.watchPosition(onPosition, onError);

    await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
  });

  it('reports a failure of a running watch', async () => {
    provider.watchPosition(onPosition, onError);
    await waitUntilWatching();

    location.watchPositionAsync.mock.lastCall?.[2]?.('Location services disabled');

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('stops the watch on unsubscribe', async () => {
    const unsubscribe = provider.watchPosition(onPosition, onError);
    await waitUntilWatching();

    unsubscribe();
    emitLocation(54, 10);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
    expect(onPosition).not.toHaveBeenCalled();
  });

  it('stops a watch that was still starting on unsubscribe', async () => {
    const unsubscribe = provider.watchPosition(onPosition, onError);
    location.watchPositionAsync.mockImplementation(async () => {
      unsubscribe();
      return subscription;
    });

    await waitFor(() => expect(subscription.remove).toHaveBeenCalledTimes(1));
  });
});
