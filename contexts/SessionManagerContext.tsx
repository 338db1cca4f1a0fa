import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useServices } from './ServicesContext';
import { createSessionManager, type SessionManager } from '@/services/session/sessionManager';

const SessionManagerContext = createContext<SessionManager | null>(null);

export function SessionManagerProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [manager] = useState(() => createSessionManager(services));

  useEffect(() => {
    void manager.restoreSession();
    return manager.dispose;
  }, [manager]);

  return <SessionManagerContext value={manager}>{children}</SessionManagerContext>;
}

export function useSessionManager(): SessionManager {
  const manager = use(SessionManagerContext);
  if (!manager) throw new Error('useSessionManager was called outside SessionManagerProvider');
  return manager;
}
