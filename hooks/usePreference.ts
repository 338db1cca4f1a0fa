import { useStore } from 'zustand';
import { useSaveLocally } from './useSaveLocally';
import { useSession } from '@/contexts/SessionContext';

interface Preference {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => void;
}

/** A per-worker switch on this phone. It is on until the worker turns it off. */
export function usePreference(name: 'calendarSync' | 'reminders'): Preference {
  const { preferences } = useSession();
  const saveLocally = useSaveLocally();
  return {
    isEnabled: useStore(preferences.store, (values) => values[name] ?? true),
    setEnabled: (isEnabled) => void saveLocally(preferences.updateRecord(name, () => isEnabled)),
  };
}
