import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Listeners keep the lists fresh and preserve the identity of unchanged documents.
      queries: { staleTime: Infinity, gcTime: Infinity, structuralSharing: false },
      // Variables can hold a password, so a finished mutation is dropped with its last observer.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
