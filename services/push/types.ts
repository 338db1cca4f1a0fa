import type { PushPlatform } from '@/domain/documents';
import type { PushData, PushMessage } from '@/domain/pushMessages';
import type { PermissionState, Unsubscribe } from '@/services/device/types';

export interface PushRegistration {
  token: string;
  platform: PushPlatform;
}

export interface PushGateway {
  getPermission: () => Promise<PermissionState>;
  /** Prompts while the permission is undetermined. Resolves to null when it is not granted. */
  register: () => Promise<PushRegistration | null>;
  /** Stops pushes to this phone and dismisses those already delivered. */
  unregister: () => Promise<void>;
  onTokenChange: (handler: (registration: PushRegistration) => void) => Unsubscribe;
  /** Reports a notification that arrives in the foreground. The gateway itself displays it. */
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
  /** Reports each tapped push or reminder once, including the one that launched the app. */
  onOpen: (handler: (data: PushData) => void) => Unsubscribe;
}

export interface Reminder extends PushMessage {
  id: string;
  fireAt: string;
}

export interface ReminderScheduler {
  /** Makes `reminders` the complete set of scheduled notifications. Calls apply in order. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
}
