import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import type { Coordinates, LinkOpener } from './types';

async function openNavigation({ lat, lng }: Coordinates): Promise<void> {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  // Neither URL fixes the mode of transport, and `geo:` lets the user choose the app.
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `geo:${destination}?q=${destination}`;
  await Linking.openURL(url);
}

async function openDialer(phoneNumber: string): Promise<void> {
  // In "+49 (0)40 123", the trunk prefix in parentheses must not be dialled.
  const dialString = phoneNumber.replace(/(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
  await Linking.openURL(`tel:${dialString}`);
}

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function createLinkOpener(): LinkOpener {
  return { openNavigation, openDialer, openSettings: () => Linking.openSettings(), shareText };
}
