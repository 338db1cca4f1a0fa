import { useNow } from './useNow';
import { useAccount } from '@/contexts/SessionContext';
import { getDateInZone } from '@/domain/calendarDates';

/** Today's `YYYY-MM-DD` date in the company's time zone. */
export function useToday(): string {
  const { company } = useAccount();
  return getDateInZone(useNow().toISOString(), company.timeZone);
}
