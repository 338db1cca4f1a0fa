import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// Imported lazily because react-native-maps throws on import in a browser.
const DevApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./phone/PhoneApp'),
);

registerRootComponent(() => createElement(Suspense, null, createElement(DevApp)));
