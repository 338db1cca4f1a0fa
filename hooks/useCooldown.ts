import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * For a button whose action changes after each press, such as Arrived turning into Started: the
 * second half of a double tap must not trigger the new action.
 */
export function useCooldown(): { isCoolingDown: boolean; startCooldown: () => void } {
  const [isCoolingDown, setCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) return;
    const timer = setTimeout(() => setCoolingDown(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isCoolingDown]);

  return { isCoolingDown, startCooldown: () => setCoolingDown(true) };
}
