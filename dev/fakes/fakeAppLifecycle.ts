import type { AppLifecycle } from '@/services/device/types';
import { createEmitter } from './emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  emitForeground: () => void;
  emitBackground: () => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const foregroundEvents = createEmitter<void>();
  const backgroundEvents = createEmitter<void>();

  return {
    onForeground: foregroundEvents.addListener,
    onBackground: backgroundEvents.addListener,
    emitForeground: () => foregroundEvents.emitValue(),
    emitBackground: () => backgroundEvents.emitValue(),
  };
}
