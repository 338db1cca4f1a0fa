import { screen, waitFor } from '@testing-library/react-native';
import { createTestTimeEntry, readStoredAbsences } from '../fixtures';
import {
  ACCEPTED,
  createCrewScenario,
  createJobScenario,
  getJobInstant,
  getJobSpan,
  PLANNED_TIMES,
  waitForPushToken,
} from '../scenarios';
import { waitUntil } from '../waitUntil';
import { launchPhone, TestPhone } from './testPhone';
import {
  enterCompanyCode,
  expectText,
  openCrew,
  openJob,
  openTab,
  pressButton,
} from './userActions';
import type { Company, Job, Worker } from '@/domain/documents';

export function expectCalendarStarts(phone: TestPhone, wallTimes: string[]) {
  return waitFor(() => {
    const events = [...phone.fakes.calendar.eventsById.values()];
    expect(events.map((event) => event.start)).toEqual(wallTimes.map(getJobInstant));
  });
}

export async function launchWithAcceptedJob() {
  const scenario = await createJobScenario(ACCEPTED);
  const phone = new TestPhone();
  phone.fakes.calendar.setPermission('granted');
  await phone.launchSignedIn(scenario.worker);
  await expectCalendarStarts(phone, ['08:00']);
  await waitForPushToken(scenario.worker);
  await openTab('Upcoming');
  return { ...scenario, phone };
}

export function waitForAbsence(worker: Worker, state = 'pending') {
  return waitUntil(`an absence is ${state}`, async () =>
    (await readStoredAbsences(worker)).find((absence) => absence.state === state),
  );
}

/** Taps Arrived at 07:55 in airplane mode. */
export async function queueArrival() {
  const scenario = await createJobScenario({ ...ACCEPTED, state: 'onTheWay' });
  const phone = new TestPhone();
  phone.setTime(getJobInstant('07:55'));
  await phone.launchSignedIn(scenario.worker);
  await waitForPushToken(scenario.worker);
  await phone.setOnline(false);
  await pressButton('Arrived');
  await expectText('Status queued');
  return { ...scenario, phone };
}

export async function openCredentialsStep(company: Company) {
  const phone = new TestPhone();
  await phone.launchApp();
  await enterCompanyCode(company.code);
  await screen.findByLabelText('E-mail');
  return phone;
}

export async function openCrewWithAllEntries() {
  const scenario = await createCrewScenario();
  await createTestTimeEntry(scenario.assignment, PLANNED_TIMES);
  await createTestTimeEntry(scenario.memberAssignment, PLANNED_TIMES);
  await launchPhone(scenario.worker);
  await openCrew(scenario.job.title);
  return scenario;
}

export async function openTimeEntry(job: Job) {
  await openJob('Upcoming', job.title);
  await pressButton('Time');
}

export async function launchOnTimeEntry() {
  const scenario = await createJobScenario(
    { answer: 'accepted', state: 'finished' },
    getJobSpan('09:00', '17:00'),
  );
  const phone = await launchPhone(scenario.worker);
  await openTimeEntry(scenario.job);
  return { ...scenario, phone };
}
