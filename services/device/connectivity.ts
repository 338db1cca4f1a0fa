import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { AppLifecycle, Connectivity } from './types';

export function createConnectivity(appLifecycle: AppLifecycle): Connectivity {
  // The store notifies its subscribers only when the value changes.
  const isOnlineStore = createStore<boolean>(() => true);

  // The reachability check would poll a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => isOnlineStore.setState(state.isConnected !== false));
  // iOS does not deliver the network changes that happen while the app is suspended.
  appLifecycle.onForeground(() => void NetInfo.refresh());

  return {
    isOnline: () => isOnlineStore.getState(),
    onChange: (listener) => isOnlineStore.subscribe((isOnline) => listener(isOnline)),
  };
}
