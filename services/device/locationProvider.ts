import * as Location from 'expo-location';
import type { Coordinates, LocationProvider, PermissionState, Unsubscribe } from './types';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 25,
  // Android would otherwise ask for improved accuracy each time the Route screen opens.
  mayShowUserSettingsDialog: false,
};

async function getEffectivePermission(
  response: Location.LocationPermissionResponse,
): Promise<PermissionState> {
  return (await Location.hasServicesEnabledAsync()) ? response.status : 'denied';
}

function watchPosition(
  onPosition: (position: Coordinates) => void,
  onError: () => void,
): Unsubscribe {
  let isSubscribed = true;
  let subscription: Location.LocationSubscription | undefined;

  function emitPosition({ coords }: Location.LocationObject): void {
    if (isSubscribed) onPosition({ lat: coords.latitude, lng: coords.longitude });
  }

  function emitError(): void {
    if (isSubscribed) onError();
  }

  async function startWatching(): Promise<void> {
    // A first fix can take minutes indoors. Live updates do not depend on this read.
    const lastKnownLocation = await Location.getLastKnownPositionAsync().catch(() => null);
    if (lastKnownLocation) emitPosition(lastKnownLocation);
    if (!isSubscribed) return;

    subscription = await Location.watchPositionAsync(WATCH_OPTIONS, emitPosition, emitError);
    if (!isSubscribed) subscription.remove();
  }

  startWatching().catch(emitError);

  return () => {
    isSubscribed = false;
    subscription?.remove();
  };
}

export function createLocationProvider(): LocationProvider {
  return {
    getPermission: async () =>
      getEffectivePermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      getEffectivePermission(await Location.requestForegroundPermissionsAsync()),
    watchPosition,
  };
}
