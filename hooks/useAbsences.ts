import { useMemo } from 'react';
import { useEnqueueActions } from './useEnqueueActions';
import { type LoadState, useLoadState } from './useLoadState';
import { useOverlayItems } from './useOutbox';
import { useSyncedList } from './useSyncedList';
import { useSession } from '@/contexts/SessionContext';
import type { Absence } from '@/domain/documents';
import { type Overlaid, overlayAbsences } from '@/domain/overlay';
import type { RequestAbsenceRequest } from '@/domain/requests';
import { defineAbsenceList } from '@/services/lists/listDefinitions';

export type AbsenceRequest = Omit<RequestAbsenceRequest, 'requestId'>;

export function useAbsences(): { absences: Overlaid<Absence>[]; loadState: LoadState } {
  const { scope } = useSession();
  const list = useSyncedList(useMemo(() => defineAbsenceList(scope), [scope]));
  const overlayItems = useOverlayItems();

  const absences = useMemo(() => {
    const { companyId, workerId } = scope;
    return overlayAbsences(list.documents, overlayItems, { companyId, workerId });
  }, [list.documents, overlayItems, scope]);

  return { absences, loadState: useLoadState([list]) };
}

/** Each action resolves to whether it was stored. */
interface AbsenceActions {
  requestAbsence: (request: AbsenceRequest) => Promise<boolean>;
  cancelAbsence: (absence: Absence) => Promise<boolean>;
}

export function useAbsenceActions(): AbsenceActions {
  const enqueueActions = useEnqueueActions();
  return {
    requestAbsence: (payload) => enqueueActions([{ type: 'absence', payload }]),
    cancelAbsence: (absence) =>
      enqueueActions([
        { type: 'absenceCancellation', payload: { absenceId: absence.id }, absence },
      ]),
  };
}
