import { getAssignmentId } from '@/domain/assignments';
import { getDateInZone, getMonth } from '@/domain/calendarDates';
import type { Job } from '@/domain/documents';
import { withdrawAssignment } from '../../dispatcher/assignments';
import { getFixedText, type SceneContext } from './scene';

export async function captureInvitations({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  const { answers } = texts;
  await signIn('mara');
  await app.openTab('invitations');
  await captureScreen('invitations', answers.accept);

  await app.openJob('invitations', demo.jobs.overlappingInvitation.title);
  await captureScreen('job-invitation', texts.jobs.fields.description);
  await app.pressButton(answers.accept);
  await captureScreen('sheet-overlap', answers.conflictTitle);
  await app.pressButton(texts.common.cancel);

  await app.pressButton(answers.decline);
  await captureScreen('sheet-decline', answers.reasonLabel);
  await app.typeText(answers.reasonLabel, 'Exam');
  await app.pressButton(texts.common.cancel);
  await captureScreen('sheet-discard-note', texts.common.discardMessage);
}

export async function captureJobs({
  app,
  texts,
  demo,
  dispatcher,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  const { jobs } = texts;
  await signIn('mara');
  await captureScreen('upcoming', texts.status.startBreak);
  await app.openJob('upcoming', demo.jobs.running.title);
  await captureScreen('job-team-leader', jobs.youLead);
  await app.pressButton(texts.route.title);
  await captureScreen('route', getFixedText(texts.route.distance));
  await app.goBack();
  await app.goBack();

  await app.openJob('upcoming', demo.jobs.changed.title);
  await captureScreen('job-changed', jobs.changedTitle);
  await app.goBack();
  await app.openJob('upcoming', demo.jobs.cancelled.title);
  await captureScreen('job-cancelled', jobs.notices.cancelled.title);
  await app.goBack();

  await app.openJob('upcoming', demo.jobs.confirmed.title);
  const assignmentId = getAssignmentId(demo.jobs.confirmed.id, demo.workers.mara.id);
  await withdrawAssignment(dispatcher, assignmentId);
  await captureScreen('job-withdrawn', jobs.notices.withdrawn.title);
  await dispatcher.firestore.doc(`assignments/${assignmentId}`).delete();
  await captureScreen('job-missing', jobs.missingTitle);
}

async function openPastTimeEntry({ app, texts, demo }: SceneContext, job: Job): Promise<void> {
  const [jobMonth, currentMonth] = [job.start, new Date().toISOString()].map((instant) =>
    getMonth(getDateInZone(instant, demo.company.timeZone)),
  );
  await app.page.reload();
  await app.openTab('past');
  if (jobMonth !== currentMonth) await app.pressButton(texts.past.previousMonth);
  await app.waitForText(/^\d+ h \d+ min$/);
  await app.scrollToButton(job.title);
  await app.pressButton(job.title);
  await app.pressButton(texts.time.action);
}

export async function capturePast(context: SceneContext): Promise<void> {
  const { app, texts, demo, signIn, captureScreen } = context;
  await signIn('mara');
  await app.openTab('past');
  await captureScreen('past', /^\d+ h \d+ min$/);
  await app.pressButton(texts.past.previousMonth);
  await captureScreen('past-previous-month', getFixedText(texts.past.signedOff));

  await openPastTimeEntry(context, demo.jobs.corrected);
  await captureScreen('time-entry-corrected', getFixedText(texts.time.correctedBy));
  await openPastTimeEntry(context, demo.jobs.signed);
  await captureScreen('time-entry-locked', texts.time.readOnly.entrySigned);
}

export async function captureEmptyTabs({
  app,
  texts,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  await signIn('lea');
  await captureScreen('invitations-empty', texts.jobs.noInvitations);
  await app.openTab('upcoming');
  await captureScreen('upcoming-empty', texts.jobs.noUpcoming);
  await app.openTab('past');
  await captureScreen('past-empty', texts.past.emptyTitle);
  await app.openTab('absences');
  await captureScreen('absences-empty', texts.absences.emptyTitle);
}

export async function captureDeniedPermissions({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  await signIn('tom', 'notifications,calendar,location');
  await captureScreen('upcoming-before-arrival', texts.status.sinceStart);
  await app.openTab('invitations');
  await captureScreen('invitations-notifications-denied', texts.notifications.deniedTitle);
  await app.openTab('profile');
  await captureScreen('profile-permissions-denied', texts.calendar.results.denied);

  await app.openJob('upcoming', demo.jobs.running.title);
  await app.pressButton(texts.route.title);
  await captureScreen('route-location-denied', texts.route.locationOff);
  await app.goBack();
  await app.pressButton(texts.calendar.add);
  await captureScreen('job-calendar-denied', texts.calendar.results.denied);

  await app.page.goto(`${app.page.url()},map`);
  await app.pressButton(texts.route.title);
  await captureScreen('route-without-map', texts.route.noMapTitle);
}
