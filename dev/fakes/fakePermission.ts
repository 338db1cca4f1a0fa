import type { PermissionState } from '@/services/device/types';

export interface FakePermission {
  getPermission: () => Promise<PermissionState>;
  /** Grants an undetermined permission, like a user who taps Allow. */
  requestPermission: () => Promise<PermissionState>;
  /** Changes the permission, like a user in the system settings. */
  setPermission: (state: PermissionState) => void;
}

export function createFakePermission(): FakePermission {
  let permission: PermissionState = 'undetermined';
  return {
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    setPermission(state) {
      permission = state;
    },
  };
}
