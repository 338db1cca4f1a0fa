import type { LocationProvider } from '@/services/device/types';
import { createFakePermission, type FakePermission } from './fakePermission';

const HAMBURG_CENTRAL_STATION = { lat: 53.553, lng: 10.0067 };

export function createFakeLocation(): LocationProvider & FakePermission {
  return {
    ...createFakePermission(),
    watchPosition(onPosition) {
      onPosition(HAMBURG_CENTRAL_STATION);
      return () => undefined;
    },
  };
}
