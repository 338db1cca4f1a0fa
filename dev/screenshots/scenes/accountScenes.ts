import { getDateInZone, shiftDate } from '@/domain/calendarDates';
import { getFixedText, type SceneContext } from './scene';

export async function captureAbsences({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  const { absences } = texts;
  await signIn('mara');
  await app.openTab('absences');
  await captureScreen('absences', absences.cancelRequest);
  await app.pressButton(absences.cancelRequest);
  await captureScreen('sheet-cancel-absence', absences.cancelTitle);
  await app.pressButton(absences.keepRequest);

  const jobDate = getDateInZone(demo.jobs.changed.start, demo.company.timeZone);
  await app.pressButton(absences.add);
  await app.pickValue(absences.from, jobDate);
  await app.pickValue(absences.to, shiftDate(jobDate, { days: 3 }));
  await captureScreen('absence-form-warning', absences.stayBooked);
  await app.pickValue(absences.to, shiftDate(jobDate, { years: 1 }));
  await captureScreen('absence-form-overlap', getFixedText(absences.overlapError));
  await app.pressButton(texts.common.close);
  await captureScreen('sheet-discard-form', texts.common.discardTitle);
}

export async function captureProfile({
  app,
  texts,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  await signIn('mara');
  await app.openTab('profile');
  await app.page.getByRole('switch', { name: texts.calendar.sync }).click();
  await captureScreen('profile', texts.profile.notificationsHint);
  await app.pressButton(texts.outbox.title);
  await captureScreen('outbox-empty', texts.outbox.emptyMessage);
}
