import { randomUUID } from 'expo-crypto';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { listenToFakePushes } from './listenToFakePushes';
import type { SystemNotice } from './SystemNotices';

/** A fake gateway that receives the fake sender's pushes and shows each as a tappable notice. */
export function connectFakePushes(
  emulatorHost: string,
  showNotice: (notice: SystemNotice) => void,
): FakePushGateway {
  const token = `fake-${randomUUID()}`;
  const gateway = createFakePushGateway({ token, platform: 'android' });
  listenToFakePushes(emulatorHost, token, gateway.emitMessage);
  gateway.onMessage(({ title, body, data }) =>
    showNotice({ title, body, onPress: () => gateway.emitTap(data) }),
  );
  return gateway;
}
