import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { MINUTE_MS } from '@/domain/instants';

/** The current time, updated at the start of each minute and on return to the foreground. */
export function useNow(): Date {
  const { clock, appLifecycle } = useServices();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    function updateNow(): void {
      setNow(clock.getNow());
    }
    const timer = setTimeout(updateNow, MINUTE_MS - (now.getTime() % MINUTE_MS));
    const unsubscribe = appLifecycle.onForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, appLifecycle, now]);

  return now;
}
