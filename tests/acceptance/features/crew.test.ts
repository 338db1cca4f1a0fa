import { screen } from '@testing-library/react-native';
import { launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import {
  expectText,
  openCrew,
  openJob,
  pickTimes,
  pressButton,
  reportNoShow,
} from '@/tests/support/app/userActions';
import { createTestTimeEntry, dispatcher } from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createCrewScenario,
  getJobInstant,
  getRunningSpan,
  PLANNED_TIMES,
  waitForTimeEntry,
} from '@/tests/support/scenarios';

it('shows each member’s last status and entry state', async () => {
  const lastStatusAt = getJobInstant('08:02');
  const { worker, job } = await createCrewScenario(
    {},
    { ...ACCEPTED, state: 'started', lastStatusAt },
  );
  await launchPhone(worker);

  await openCrew(job.title);

  expect(await screen.findByRole('button', { name: 'Tom Berg' })).toHaveTextContent(
    /Started 08:02Missing/,
  );
});

it('offers no Crew to an ordinary member', async () => {
  const { member, job } = await createCrewScenario();
  await launchPhone(member);

  await openJob('Upcoming', job.title);

  expect(screen.queryByRole('button', { name: 'Crew' })).toBeNull();
});

it('requires a comment for a no-show', async () => {
  const { worker, job } = await createCrewScenario(getRunningSpan(20));
  await launchPhone(worker);
  await openCrew(job.title);

  await reportNoShow('Tom Berg', '  ');

  await expectText('Add a comment for your dispatcher');
});

it('says why a no-show cannot be reported yet', async () => {
  const { worker, job } = await createCrewScenario();
  await launchPhone(worker);
  await openCrew(job.title);

  await pressButton('Tom Berg');

  expect(
    await screen.findByRole('button', { name: 'Possible after 08:15, 15 minutes into the job' }),
  ).toBeDisabled();
});

it('tells a reported member about the no-show', async () => {
  const { member, job } = await createCrewScenario(getRunningSpan(20), {
    ...ACCEPTED,
    state: 'noShow',
  });
  await launchPhone(member);

  await openJob('Upcoming', job.title);

  await expectText('You were reported as a no-show');
});

it('shows a corrected member who changed the entry, with the earlier and current values', async () => {
  const { worker, member, job, memberAssignment } = await createCrewScenario();
  const memberPhone = new TestPhone();
  await dispatcher.firestore
    .doc(`workers/${member.id}`)
    .update({ pushToken: memberPhone.pushToken, pushPlatform: 'android' });
  await createTestTimeEntry(memberAssignment, PLANNED_TIMES);
  await launchPhone(worker);
  await openCrew(job.title);

  await pressButton('Tom Berg');
  await pressButton('Edit time');
  await pickTimes('08:15', '16:30');
  await pressButton('Submit');
  await waitForTimeEntry(memberAssignment, 'corrected');
  await memberPhone.launchSignedIn(member);
  memberPhone.fakes.pushGateway.emitTap((await memberPhone.waitForPush('correction')).data);

  await expectText('Corrected by Ada Lindner');
  await expectText('Before: 08:00–16:30 · no break · 8 h 30 min');
  await expectText('Now: 08:15–16:30 · no break · 8 h 15 min');
});

it('preselects the members who have arrived and have no entry', async () => {
  const { worker, job } = await createCrewScenario({}, { ...ACCEPTED, state: 'arrived' });
  await launchPhone(worker);
  await openCrew(job.title);

  await pressButton('Same times for several');

  expect(await screen.findByRole('checkbox', { name: 'Tom Berg' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Ada Lindner' })).not.toBeChecked();
});

it('replaces a member’s draft by the times that were submitted for several', async () => {
  const { worker, job } = await createCrewScenario({}, { ...ACCEPTED, state: 'arrived' });
  await launchPhone(worker);
  await openCrew(job.title);
  await pressButton('Tom Berg');
  await pressButton('Edit time');
  await pickTimes('09:00', '12:00');
  await pressButton('Save draft');

  await pressButton('Same times for several');
  await pressButton('Submit for 1');
  await pressButton('Tom Berg');
  await pressButton('Edit time');

  expect(await screen.findByRole('button', { name: 'End time: 16:30' })).toBeOnTheScreen();
});
