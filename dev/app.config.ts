// Expo compiles only this file, so the imported TypeScript config needs the loader.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single', favicon: '../assets/app-mark.png' },
};

export default config;
