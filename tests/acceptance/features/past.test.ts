import { TestPhone } from '@/tests/support/app/testPhone';
import { expectNoText, expectText, openTab, pressButton } from '@/tests/support/app/userActions';
import { buildInstant, buildSpan } from '@/tests/support/domainBuilders';
import { createTestTimeEntry } from '@/tests/support/fixtures';
import { ACCEPTED, createJobScenario } from '@/tests/support/scenarios';

const MONTH_END_SPAN = buildSpan('2026-04-30T19:00', '2026-05-01T02:00');

/** Opens Past on 20 May, when the job of 30 April is outside the live window. */
async function openPastInMay({ hasEntry }: { hasEntry: boolean }) {
  const { worker, assignment } = await createJobScenario(ACCEPTED, MONTH_END_SPAN);
  if (hasEntry) await createTestTimeEntry(assignment, { ...MONTH_END_SPAN, breaks: [] });
  const phone = new TestPhone();
  phone.setTime(buildInstant('2026-05-20T12:00'));
  await phone.launchSignedIn(worker);
  await openTab('Past');
  await expectText('No past jobs in this month');
  return phone;
}

it('counts a job across a month boundary in the month of its start', async () => {
  await openPastInMay({ hasEntry: true });
  await expectText('0 h 0 min');

  await pressButton('Previous month');

  await expectText('April 2026');
  await expectText('7 h 0 min');
});

it('takes the missing hours of a job older than 14 days', async () => {
  await openPastInMay({ hasEntry: false });

  await pressButton('April 2026 still needs hours');
  await pressButton('Enter hours');
  await pressButton('Submit');

  await expectText('Submitted · 7 h 0 min');
});

it('shares the month as plain text', async () => {
  const phone = await openPastInMay({ hasEntry: true });
  await pressButton('Previous month');

  await pressButton('Share');

  expect(phone.linkRequests[0]?.content.split('\n')).toEqual([
    'Hours for April 2026',
    'Ada Lindner · Test Staffing',
    '',
    'Thu 30 Apr · Gala dinner service · Hotel Meridian',
    '19:00–02:00 +1 · no break · 7 h 0 min · Submitted',
    '',
    'Total: 7 h 0 min',
  ]);
});

it('shows no total for a month that cannot be loaded', async () => {
  const phone = await openPastInMay({ hasEntry: true });
  await phone.setOnline(false);

  await pressButton('Previous month');

  await expectText('Not on this phone yet');
  await expectNoText('0 h 0 min');
});

it('shows no total from a copy of the month that was stored before the last 14 days', async () => {
  const phone = await openPastInMay({ hasEntry: true });
  await phone.setOnline(false);
  phone.setTime(buildInstant('2026-06-10T12:00'));
  await phone.launchApp();
  await openTab('Past');

  await pressButton('Previous month');

  await expectText('May 2026');
  await expectText('The total appears once the whole month has loaded.');
});
