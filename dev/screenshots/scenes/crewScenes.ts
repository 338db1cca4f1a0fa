import { getFixedText, type SceneContext } from './scene';

export async function captureCrew({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  const { crew, noShow, signature } = texts;
  await signIn('mara');
  await app.openJob('upcoming', demo.jobs.running.title);
  await app.pressButton(crew.title);
  await captureScreen('crew', crew.sameTimes);

  await app.scrollToButton(demo.workers.tom.name);
  await app.pressButton(demo.workers.tom.name);
  await captureScreen('sheet-member', crew.editTime);
  await app.pressButton(noShow.title);
  await app.typeText(noShow.commentLabel, 'Not at the meeting point. Called twice, no answer.');
  await captureScreen('sheet-no-show', noShow.commentLabel);
  await app.pressButton(noShow.send);

  await app.pressButton(crew.sameTimes);
  await app.pickValue(texts.time.startTime, '08:00');
  await app.pickValue(texts.time.endTime, '16:30');
  await app.pressButton(texts.time.addBreak);
  await captureScreen('crew-same-times', crew.selectAll);
  await app.pressButton(getFixedText(crew.submitFor));
  await app.waitForText(texts.outbox.sent.timeEntry);
  await app.page.getByRole('status').waitFor({ state: 'hidden' });

  await app.pressButton(signature.collect);
  await app.pressButton(signature.confirm);
  await captureScreen('signature-errors', signature.padEmpty);
  await app.typeText(signature.signerName, 'J. Hartmann');
  await app.drawSignature();
  await captureScreen('signature', signature.signerName);
  await app.pressButton(signature.confirm);
  await captureScreen('crew-signed', texts.outbox.sent.signature);
}

export async function captureNoShow({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  await signIn('tom');
  await app.openJob('upcoming', demo.jobs.running.title);
  await captureScreen('job-no-show', texts.jobs.notices.noShow.title);
}
