import type { Connectivity } from '@/services/device/types';
import { createEmitter } from './emitter';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

/** Starts online. */
export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isConnected = true;

  return {
    isOnline: () => isConnected,
    onChange: changes.addListener,
    setOnline(isOnline) {
      if (isOnline === isConnected) return;
      isConnected = isOnline;
      changes.emitValue(isOnline);
    },
  };
}
