import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { selectLanguage } from '@/domain/languages';
import { ANDROID_CHANNEL_ID } from '@/domain/pushMessages';
import { getTranslations } from '@/locales';
import type { Localization } from '@/services/device/types';

/** Creates the channel, or renames it in the current language. The user's settings are kept. */
export async function ensureAndroidChannel(localization: Localization): Promise<void> {
  if (Platform.OS !== 'android') return;

  const language = selectLanguage(localization.getSettings().languageTags);
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: getTranslations(language).notifications.channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The user can switch the channel off while the app's permission stays granted. */
export async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;

  const channel = await Notifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
