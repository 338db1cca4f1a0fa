import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import appMarkImage from '@/assets/app-mark.png';

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Image source={appMarkImage} accessibilityLabel="" style={{ width: size, height: size }} />
  );
}
