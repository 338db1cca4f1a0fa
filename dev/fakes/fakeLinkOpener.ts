import type { LinkOpener } from '@/services/device/types';

export interface LinkRequest {
  target: 'Navigation app' | 'Phone app' | 'Settings' | 'Share sheet';
  content: string;
}

export function createFakeLinkOpener(onRequest: (request: LinkRequest) => void): LinkOpener {
  function reportRequest(target: LinkRequest['target'], content: string): Promise<void> {
    onRequest({ target, content });
    return Promise.resolve();
  }
  return {
    openNavigation: ({ lat, lng }) => reportRequest('Navigation app', `${lat},${lng}`),
    openDialer: (phoneNumber) => reportRequest('Phone app', phoneNumber),
    openSettings: () => reportRequest('Settings', 'Staff Dispatch'),
    shareText: (text) => reportRequest('Share sheet', text),
  };
}
