import { screen, waitFor } from '@testing-library/react-native';
import { cancelJob } from '@/dev/dispatcher/jobs';
import type { Assignment } from '@/domain/documents';
import { addMilliseconds, HOUR_MS } from '@/domain/instants';
import { openTimeEntry } from '@/tests/support/app/appStates';
import { launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import {
  expectNoText,
  expectText,
  openTab,
  pressButton,
  typeText,
} from '@/tests/support/app/userActions';
import { dispatcher, readStoredAssignment, readStoredStatusEvents } from '@/tests/support/fixtures';
import {
  createJobScenario,
  getJobInstant,
  getJobSpan,
  getRunningSpan,
  waitForTimeEntry,
} from '@/tests/support/scenarios';

/** Opens the app at 08:00 on the day of an 08:00–16:30 job. */
async function launchAtJobStart(state: Assignment['state']) {
  const scenario = await createJobScenario({ answer: 'accepted', state });
  const phone = new TestPhone();
  phone.setTime(getJobInstant('08:00'));
  await phone.launchSignedIn(scenario.worker);
  await screen.findByRole('heading', { name: 'Upcoming' });
  return { ...scenario, phone };
}

async function launchAndStartWork() {
  const scenario = await launchAtJobStart('arrived');
  await pressButton('Started');
  await expectStoredEvents(scenario.assignment, [{ kind: 'started' }]);
  await expectNoText('Status queued');
  return scenario;
}

async function openStatus(state: Assignment['state']) {
  const scenario = await launchAtJobStart(state);
  await pressButton(scenario.job.title);
  await pressButton('Status');
  return scenario;
}

function expectStoredEvents(assignment: Assignment, expectedEvents: object[]) {
  return waitFor(async () =>
    expect(await readStoredStatusEvents(assignment)).toMatchObject(expectedEvents),
  );
}

describe('from the opened app', () => {
  it('sends the next status with one tap', async () => {
    const { assignment } = await launchAtJobStart('confirmed');

    await pressButton('On the way');

    await expectStoredEvents(assignment, [{ kind: 'onTheWay', at: getJobInstant('08:00') }]);
  });

  it('does not let a double tap send the following status', async () => {
    await launchAtJobStart('confirmed');

    await pressButton('On the way');

    expect(screen.getByRole('button', { name: /^(On the way|Arrived)$/ })).toBeDisabled();
  });

  it('starts a break with one tap, and ends it with one tap after a restart', async () => {
    const { phone } = await launchAndStartWork();

    phone.setTime(getJobInstant('12:00'));
    await pressButton('Start break');
    await expectText('on break');
    phone.setTime(getJobInstant('12:30'));
    await phone.launchApp();
    await expectText('30 min');
    await pressButton('End break');

    await expectText('4 h 0 min');
  });

  it('finishes and submits the tapped hours with two taps, ending an open break', async () => {
    const { phone, assignment } = await launchAndStartWork();
    phone.setTime(getJobInstant('15:30'));
    await pressButton('Start break');
    await expectText('on break');
    phone.setTime(getJobInstant('16:00'));
    await phone.launchApp();

    await pressButton('Finished');
    await expectText(/^Filled in from your Started, break and Finished taps/);
    await pressButton('Submit');

    expect(await waitForTimeEntry(assignment)).toMatchObject({
      ...getJobSpan('08:00', '16:00'),
      breaks: [getJobSpan('15:30', '16:00')],
      netMinutes: 450,
    });
  });

  it('offers the hours of a job that is cancelled after work began', async () => {
    const { job } = await launchAndStartWork();

    await cancelJob(dispatcher, job.id);

    await expectText('Cancelled');
    await expectText('Enter hours');
  });

  it('moves a job without hours to Past once it is over', async () => {
    const { phone } = await launchAtJobStart('confirmed');

    phone.setTime(getJobInstant('16:31'));

    await expectText('No upcoming jobs');
    await openTab('Past');
    await expectText('Hours missing');
  });
});

describe('after hours were submitted during the shift', () => {
  it('keeps the break timer running', async () => {
    const { phone, job, assignment } = await launchAndStartWork();
    phone.setTime(getJobInstant('12:00'));
    await pressButton('Start break');
    await expectText('on break');
    await openTimeEntry(job);

    await pressButton('Submit');
    await waitForTimeEntry(assignment);
    await phone.launchApp();

    await expectText('on break');
  });

  it('offers a Finished that was tapped before the hours reached the server', async () => {
    const span = getRunningSpan(240);
    const { worker, job, assignment } = await createJobScenario(
      { answer: 'accepted', state: 'started' },
      span,
    );
    const phone = await launchPhone(worker);
    await phone.setOnline(false);
    phone.setTime(addMilliseconds(span.start, HOUR_MS));
    await openTimeEntry(job);
    await pressButton('Submit');
    await pressButton('Status');
    phone.setTime(addMilliseconds(span.start, 3 * HOUR_MS));
    await pressButton('Finished');
    await expectText(/^You tapped more after submitting/);

    await phone.setOnline(true);
    await waitForTimeEntry(assignment);
    await phone.launchApp();
    await openTimeEntry(job);

    await expectText(/^You tapped more after submitting/);
    await expectText('3 h 0 min');
  });
});

describe('on Status', () => {
  it('skips forward', async () => {
    const { assignment } = await openStatus('confirmed');

    await pressButton('Started');

    await waitFor(async () =>
      expect((await readStoredAssignment(assignment)).state).toBe('started'),
    );
  });

  it('offers no backward step', async () => {
    await openStatus('started');

    expect(await screen.findAllByText('Skipped')).toHaveLength(2);
    expect(screen.queryByRole('button', { name: 'Arrived' })).toBeNull();
  });

  it('sends a problem with its text', async () => {
    const { assignment } = await openStatus('arrived');

    await pressButton('Problem');
    await typeText('What’s wrong?', 'The gate is locked');
    await pressButton('Send');

    await expectStoredEvents(assignment, [{ kind: 'problem', note: 'The gate is locked' }]);
  });
});
