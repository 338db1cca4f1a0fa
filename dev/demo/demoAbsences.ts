import { randomUUID } from 'node:crypto';
import { toCalendarDate } from '@/domain/calendarDates';
import type { Absence } from '@/domain/documents';
import { getToday, type SeedContext } from './seedActions';

interface DemoAbsence extends Pick<Absence, 'type' | 'state' | 'note'> {
  dayOffset: number;
  dayCount: number;
}

const ABSENCES: DemoAbsence[] = [
  { type: 'vacation', state: 'pending', dayOffset: 60, dayCount: 12, note: 'Family visit' },
  { type: 'other', state: 'rejected', dayOffset: 35, dayCount: 1, note: 'Moving house' },
  { type: 'vacation', state: 'approved', dayOffset: 21, dayCount: 5 },
  { type: 'other', state: 'cancelled', dayOffset: 14, dayCount: 1, note: 'Driving test' },
  { type: 'sick', state: 'approved', dayOffset: -23, dayCount: 2 },
];

export async function seedAbsences(context: SeedContext): Promise<void> {
  const { dispatcher, company, workers } = context;
  for (const { dayOffset, dayCount, ...fields } of ABSENCES) {
    const firstDay = getToday(context).plus({ days: dayOffset });
    await dispatcher.firestore.doc(`absences/${randomUUID()}`).create({
      companyId: company.id,
      workerId: workers.mara.id,
      from: toCalendarDate(firstDay),
      to: toCalendarDate(firstDay.plus({ days: dayCount - 1 })),
      ...fields,
    });
  }
}
