import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/app/App';
import { NativeDateTimePicker } from '@/components/device/NativeDateTimePicker';
import { canShowNativeMap, NativeSiteMap } from '@/components/device/NativeSiteMap';
import { createDeviceServices } from '@/services/createDeviceServices';
import {
  createFirebaseClients,
  createSecurePersistence,
} from '@/services/firebase/firebaseClients';
import { readFirebaseOptions } from '@/services/firebase/firebaseOptions';
import { createPushGateway } from '@/services/push/pushGateway';
import type { Services } from '@/services/types';

const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  firebase: createFirebaseClients(
    readFirebaseOptions(),
    createSecurePersistence(deviceServices.secureStorage),
  ),
  pushGateway: createPushGateway(deviceServices.localization),
  SiteMap: canShowNativeMap() ? NativeSiteMap : null,
  DateTimePicker: NativeDateTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
