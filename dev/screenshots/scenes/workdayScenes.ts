import { getFixedText, type SceneContext } from './scene';

export async function captureWorkday({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  const { status, time } = texts;
  await signIn('mara');
  await app.pressButton(status.startBreak);
  await captureScreen('upcoming-on-break', status.endBreak);
  await app.openJob('upcoming', demo.jobs.running.title);
  await app.pressButton(status.title);
  await captureScreen('status-on-break', getFixedText(status.onBreakSince));
  await app.pressButton(status.endBreak);
  await captureScreen('status', getFixedText(status.workingSince));

  await app.page.context().setOffline(true);
  await app.pressButton(status.hints.problem);
  await app.pressButton(status.sendProblem);
  await captureScreen('sheet-problem', status.problemRequired);
  await app.typeText(status.problemLabel, 'The cold room is locked');
  await app.pressButton(status.sendProblem);
  await captureScreen('status-queued', status.problemReported);
  await app.page.context().setOffline(false);

  await app.pressButton(status.kinds.finished);
  await captureScreen('time-entry-prefilled', time.sources.statuses);
  // The timed break above is listed only when it crossed the start of a minute.
  const removeButton = app.getButton(time.removeBreak.replace('{{number}}', '1'));
  if (await removeButton.isVisible()) await removeButton.click();

  await app.pickValue(time.startTime, '08:00');
  await app.pickValue(time.endTime, '07:00');
  await captureScreen('time-entry-error', time.errors.endNotAfterStart);
  await app.pickValue(time.endTime, '16:30');
  await captureScreen('time-entry-break-warning', time.warnings.shortBreak);
  await app.pressButton(time.addBreak);
  await captureScreen('time-entry', '8 h 0 min');
  await app.pressButton(time.addBreak);
  await app.pickValue(time.breakStart.replace('{{number}}', '2'), '12:20');
  await captureScreen('time-entry-break-error', time.errors.breakOverlap);
  await app.pressButton(time.removeBreak.replace('{{number}}', '2'));

  await app.pressButton(time.discardDraft);
  await captureScreen('sheet-discard-draft', time.discardDraftMessage);
  await app.pressButton(texts.common.cancel);
  await app.pressButton(time.submit);
  await captureScreen('status-finished', texts.outbox.sent.timeEntry);
}
