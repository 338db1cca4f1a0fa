import { useStore } from 'zustand';
import { useSession } from '@/contexts/SessionContext';
import type { PermissionState } from '@/services/device/types';

export function usePushPermission(): PermissionState {
  return useStore(useSession().pushRegistrar.store, (state) => state.permission);
}
