import { PermissionStatus, type PermissionResponse } from 'expo';
import type { NotificationContentInput, NotificationRequest } from 'expo-notifications';
import type { Localization, PermissionState } from '@/services/device/types';

const PERMISSION_STATUSES = {
  granted: PermissionStatus.GRANTED,
  denied: PermissionStatus.DENIED,
  undetermined: PermissionStatus.UNDETERMINED,
};

export function buildPermissionResponse(state: PermissionState): PermissionResponse {
  return {
    status: PERMISSION_STATUSES[state],
    granted: state === 'granted',
    canAskAgain: state !== 'denied',
    expires: 'never',
  };
}

export function buildLocalization(languageTag: string): Localization {
  return {
    getSettings: () => ({ languageTags: [languageTag], uses24HourClock: true, timeZone: 'UTC' }),
  };
}

export function buildNotificationRequest(
  identifier: string,
  { title = null, body = null, data }: NotificationContentInput,
): NotificationRequest {
  return {
    identifier,
    trigger: null,
    content: { title, body, data, subtitle: null, categoryIdentifier: null, sound: 'default' },
  };
}
