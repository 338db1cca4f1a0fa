import { App } from '@/app/App';
import { NativeDateTimePicker } from '@/components/device/NativeDateTimePicker';
import { canShowNativeMap, NativeSiteMap } from '@/components/device/NativeSiteMap';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createSecurePersistence } from '@/services/firebase/firebaseClients';
import type { Services } from '@/services/types';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createEmulatorClients } from '../emulatorClients';
import { LOOPBACK_HOST } from '../emulatorSettings';
import { connectFakePushes } from '../fakes/connectFakePushes';
import { createEmitter } from '../fakes/emitter';
import { type SystemNotice, SystemNotices } from '../fakes/SystemNotices';

// The emulators run on the machine that serves the bundle.
const emulatorHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const notices = createEmitter<SystemNotice>();
const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  firebase: createEmulatorClients(
    emulatorHost,
    createSecurePersistence(deviceServices.secureStorage),
  ),
  pushGateway: connectFakePushes(emulatorHost, notices.emitValue),
  SiteMap: canShowNativeMap() ? NativeSiteMap : null,
  DateTimePicker: NativeDateTimePicker,
};

export default function PhoneApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SystemNotices
        subscribe={notices.addListener}
        topOffset={initialWindowMetrics?.insets.top ?? 0}
      />
    </>
  );
}
