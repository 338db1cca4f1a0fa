import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Coordinates, PermissionState } from '@/services/device/types';

/** Asks for the permission, then follows the position while mounted. It never leaves the phone. */
export function useUserPosition(): { position: Coordinates | null; isLocationOff: boolean } {
  const { location, appLifecycle } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const [position, setPosition] = useState<Coordinates | null>(null);
  const isGranted = permission === 'granted';

  useEffect(() => {
    function applyPermission(request: Promise<PermissionState>): void {
      request.then(setPermission, () => setPermission('denied'));
    }
    applyPermission(location.requestPermission());
    return appLifecycle.onForeground(() => applyPermission(location.getPermission()));
  }, [location, appLifecycle]);

  useEffect(() => {
    if (!isGranted) return;
    return location.watchPosition(setPosition, () => setPermission('denied'));
  }, [location, isGranted]);

  return {
    position: isGranted ? position : null,
    isLocationOff: permission !== null && !isGranted,
  };
}
