import type { PushData, PushMessage } from '@/domain/pushMessages';
import type { PushGateway, PushRegistration } from '@/services/push/types';
import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakePushGateway extends PushGateway, FakePermission {
  /** Delivers `message` if the phone is registered. */
  emitMessage: (message: PushMessage) => void;
  /** Taps a notification. A tap without a handler is kept for the first one, as on a cold start. */
  emitTap: (data: PushData) => void;
  emitTokenChange: (registration: PushRegistration) => void;
}

export function createFakePushGateway(registration: PushRegistration): FakePushGateway {
  const permission = createFakePermission();
  const messages = createEmitter<PushMessage>();
  const tokenChanges = createEmitter<PushRegistration>();
  let tapHandler: ((data: PushData) => void) | null = null;
  let pendingTap: PushData | null = null;
  let isRegistered = false;

  function deliverTap(data: PushData): void {
    pendingTap = tapHandler ? null : data;
    tapHandler?.(data);
  }

  return {
    ...permission,
    async register() {
      isRegistered = (await permission.requestPermission()) === 'granted';
      return isRegistered ? registration : null;
    },
    unregister() {
      isRegistered = false;
      return Promise.resolve();
    },
    onTokenChange: tokenChanges.addListener,
    onMessage: messages.addListener,
    onOpen(handler) {
      tapHandler = handler;
      if (pendingTap) deliverTap(pendingTap);
      return () => {
        tapHandler = null;
      };
    },
    emitMessage(message) {
      if (isRegistered) messages.emitValue(message);
    },
    emitTap: deliverTap,
    emitTokenChange: tokenChanges.emitValue,
  };
}
