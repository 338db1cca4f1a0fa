import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import type { Account } from '@/services/session/accountStorage';
import type { Session } from '@/services/session/openSession';

const SessionContext = createContext<Session | null>(null);
const AccountContext = createContext<Account | null>(null);

interface SessionProviderProps {
  session: Session;
  account: Account;
  children: ReactNode;
}

export function SessionProvider({
  session,
  account,
  children,
}: SessionProviderProps): ReactElement {
  return (
    <SessionContext value={session}>
      <AccountContext value={account}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </AccountContext>
    </SessionContext>
  );
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionProvider');
  return session;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside SessionProvider');
  return account;
}
