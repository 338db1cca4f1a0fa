import { App } from '@/app/App';
import { spacing } from '@/theme/metrics';
import type { ReactElement } from 'react';
import { createEmitter } from '../fakes/emitter';
import { type SystemNotice, SystemNotices } from '../fakes/SystemNotices';
import { createBrowserServices } from './createBrowserServices';

const notices = createEmitter<SystemNotice>();
const services = createBrowserServices(notices.emitValue);

export default function BrowserApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <SystemNotices subscribe={notices.addListener} topOffset={spacing.sm} />
    </>
  );
}
