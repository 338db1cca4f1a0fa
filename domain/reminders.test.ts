import { planReminders } from './reminders';
import {
  type BookingOverrides,
  buildBooking,
  buildDate,
  buildInstant,
  buildSpan,
} from '@/tests/support/domainBuilders';

const INPUTS = {
  bookings: [],
  backgroundedAt: null,
  hasUnsentItems: false,
  now: buildDate('06:00'),
};

describe('planReminders', () => {
  it('reminds an hour before the start and an hour after the end', () => {
    const bookings = [buildBooking({ job: buildSpan('09:00', '17:00') })];

    expect(planReminders({ ...INPUTS, bookings })).toMatchObject([
      { kind: 'jobReminder', fireAt: buildInstant('08:00') },
      { kind: 'hoursReminder', fireAt: buildInstant('18:00') },
    ]);
  });

  it('omits the hours reminder once an entry exists', () => {
    const bookings = [buildBooking({ timeEntry: { state: 'submitted' } })];

    expect(planReminders({ ...INPUTS, bookings })).toMatchObject([{ kind: 'jobReminder' }]);
  });

  it('omits a reminder whose time has come', () => {
    const inputs = { ...INPUTS, bookings: [buildBooking()], now: buildDate('07:00') };

    expect(planReminders(inputs)).toMatchObject([{ kind: 'hoursReminder' }]);
  });

  it.each<[string, BookingOverrides]>([
    ['a cancelled job', { job: { state: 'cancelled' } }],
    ['a withdrawn booking', { assignment: { answer: 'withdrawn' } }],
    ['an invitation', { assignment: { answer: 'pending' } }],
  ])('plans nothing for %s', (_, overrides) => {
    expect(planReminders({ ...INPUTS, bookings: [buildBooking(overrides)] })).toEqual([]);
  });

  it('reminds an hour after the app was left with unsent items', () => {
    const inputs = { ...INPUTS, backgroundedAt: buildInstant('06:00'), hasUnsentItems: true };

    expect(planReminders(inputs)).toEqual([
      { kind: 'outboxReminder', fireAt: buildInstant('07:00') },
    ]);
  });

  it('plans no outbox reminder in the foreground', () => {
    expect(planReminders({ ...INPUTS, hasUnsentItems: true })).toEqual([]);
  });

  it('plans no outbox reminder for an empty queue', () => {
    expect(planReminders({ ...INPUTS, backgroundedAt: buildInstant('06:00') })).toEqual([]);
  });
});
