import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { writeAssignment } from '../../dispatcher/assignments';
import { changeJob } from '../../dispatcher/jobs';
import { FIRESTORE_PORT, FUNCTIONS_PORT, LOOPBACK_HOST, PROJECT_ID } from '../../emulatorSettings';
import { REPOSITORY_DIRECTORY } from '../../scripts/processes';
import { getFixedText, type SceneContext } from './scene';

/** Five attempts with their backoff take up to 30 s. */
const STALL_TIMEOUT_MS = 60_000;

async function loadEmulatorRules(content: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${FIRESTORE_PORT}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
  const response = await fetch(url, {
    method: 'PUT',
    body: JSON.stringify({ rules: { files: [{ content }] } }),
  });
  if (!response.ok) throw new Error(`Loading rules failed with status ${response.status}`);
}

export async function captureCrash({
  app,
  texts,
  demo,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  await signIn('mara');
  await app.openJob('upcoming', demo.jobs.running.title);
  // Crew sorts its members with a collator, so this makes it throw while rendering.
  await app.page.evaluate('delete Intl.Collator');
  await app.pressButton(texts.crew.title);
  await captureScreen('crash', texts.crash.title);
}

export async function captureLoadFailures({
  app,
  texts,
  signIn,
  captureScreen,
}: SceneContext): Promise<void> {
  const { page } = app;
  await signIn('mara');
  await page.route(`**:${FIRESTORE_PORT}/**`, () => undefined);
  await page.addInitScript(() => {
    const listKeys = Object.keys(localStorage).filter((key) => key.includes('/lists/'));
    for (const key of listKeys) localStorage.removeItem(key);
  });
  await page.reload();
  await captureScreen('invitations-loading', texts.tabs.invitations);
  await captureScreen('invitations-unreachable', texts.sync.unreachable.title);
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  const rules = await readFile(path.join(REPOSITORY_DIRECTORY, 'firestore.rules'), 'utf8');
  await loadEmulatorRules(rules.replace('match /jobs/', 'match /noJobs/'));
  try {
    await page.reload();
    await captureScreen('invitations-error', texts.sync.failed.title);
  } finally {
    await loadEmulatorRules(rules);
  }
}

async function queueAnswerAndAbsence({ app, texts, demo }: SceneContext): Promise<void> {
  await app.openJob('invitations', demo.jobs.invitation.title);
  await app.pressButton(texts.answers.accept);
  await app.goBack();
  await app.openTab('absences');
  await app.pressButton(new RegExp(`^${texts.absences.add}$`));
  await app.pressButton(getFixedText(texts.absences.sendFor_one));
  await app.waitForText(texts.outbox.saved);
  await app.page.getByRole('status').waitFor({ state: 'hidden' });
}

export async function captureStalledOutbox(context: SceneContext): Promise<void> {
  const { app, texts, signIn, captureScreen } = context;
  await signIn('mara');
  await app.page.route(`**:${FUNCTIONS_PORT}/**`, (route) => route.abort());
  await queueAnswerAndAbsence(context);

  await app.getText(texts.sync.stalledMessage).waitFor({ timeout: STALL_TIMEOUT_MS });
  await captureScreen('absences-not-sent', texts.sync.stalledMessage);
  await app.pressButton(texts.sync.stalledMessage);
  await captureScreen('outbox-not-sent', texts.outbox.stalledTitle);
  await app.pressButton(texts.common.discard);
  await captureScreen('sheet-discard-update', texts.outbox.discardTitle);
}

export async function captureOffline(context: SceneContext): Promise<void> {
  const { app, texts, demo, dispatcher, signIn, captureScreen } = context;
  await signIn('mara');
  await app.page.context().setOffline(true);
  await queueAnswerAndAbsence(context);
  await captureScreen('absences-queued', texts.outbox.queued);
  await app.openTab('invitations');
  await captureScreen('invitations-queued', texts.answers.queued.accepted);
  await app.openTab('upcoming');
  await captureScreen('upcoming-offline', texts.status.startBreak);
  await app.openTab('past');
  await app.pressButton(texts.past.previousMonth);
  await captureScreen('past-offline', texts.past.incomplete);

  await app.openTab('profile');
  await app.pressButton(texts.profile.signOut);
  await captureScreen('sheet-sign-out', texts.profile.unsentWarning);
  await app.pressButton(texts.common.cancel);
  await app.pressButton(texts.outbox.title);
  await captureScreen('outbox-queued', texts.outbox.offlineTitle);

  await writeAssignment(dispatcher, demo.jobs.invitation, demo.workers.priya.id, {
    answer: 'accepted',
    state: 'confirmed',
  });
  await dispatcher.firestore.doc(`workers/${demo.workers.mara.id}`).update({ pushToken: null });
  await changeJob(dispatcher, demo.jobs.invitation.id, { requiredCount: 1 });
  await app.page.context().setOffline(false);
  await captureScreen('outbox-refused', texts.outbox.sent.absence);
  await app.goBack();
  await app.openTab('invitations');
  await captureScreen('invitations-refused', texts.refusals.jobFilled.title);
}
