import { companySchema, type Job, workerSchema } from '@/domain/documents';
import { DAY_MS } from '@/domain/instants';
import { getJobTimeZone } from '@/domain/jobs';
import { type Language, selectLanguage } from '@/domain/languages';
import type { PushMessage } from '@/domain/pushMessages';
import type { Dependencies } from '../dependencies';
import { isAlreadyExistsError } from '../firestore/conflicts';
import { parseOrSkipDocument, parseOrSkipDocuments } from '../firestore/snapshots';
import { buildJobMessage, type JobPushKind } from './pushTexts';
import { removePushToken } from './pushTokens';
import type { PushDelivery } from './types';

// Longer than the period in which Cloud Functions redelivers an event.
const RECEIPT_LIFETIME_MS = 30 * DAY_MS;

interface Notification {
  /** The trigger event that causes the push. Each event sends at most one notification. */
  eventId: string;
  companyId: string;
  workerIds: string[];
  buildMessage: (language: Language) => PushMessage;
}

interface JobNotification extends Pick<Notification, 'eventId' | 'workerIds'> {
  kind: JobPushKind;
  job: Job;
}

interface Recipient {
  workerId: string;
  delivery: PushDelivery;
}

async function listRecipients(
  { firestore }: Dependencies,
  { companyId, workerIds, buildMessage }: Notification,
): Promise<Recipient[]> {
  if (workerIds.length === 0) return [];
  const workerRefs = workerIds.map((workerId) => firestore.doc(`workers/${workerId}`));
  const workers = parseOrSkipDocuments(workerSchema, await firestore.getAll(...workerRefs));

  return workers.flatMap((worker) => {
    const { pushToken: token, pushPlatform: platform, locale } = worker;
    if (!worker.active || worker.companyId !== companyId || !token || !platform) return [];
    const message = buildMessage(selectLanguage(locale ? [locale] : []));
    return [{ workerId: worker.id, delivery: { token, platform, message } }];
  });
}

/** Returns false when an earlier delivery of the event has already claimed the push. */
async function claimEvent(
  { firestore, getNow }: Dependencies,
  { eventId, companyId }: Notification,
): Promise<boolean> {
  // A timestamp instead of an ISO string, as Firestore's TTL policy requires.
  const expiresAt = new Date(getNow().getTime() + RECEIPT_LIFETIME_MS);
  try {
    await firestore.doc(`pushReceipts/${eventId}`).create({ companyId, expiresAt });
    return true;
  } catch (error) {
    if (isAlreadyExistsError(error)) return false;
    throw error;
  }
}

/** Sends one push to each listed worker who is active in the company and has a token. */
export async function notifyWorkers(
  dependencies: Dependencies,
  notification: Notification,
): Promise<void> {
  const { firestore, pushSender } = dependencies;
  const recipients = await listRecipients(dependencies, notification);
  if (recipients.length === 0) return;
  if (!(await claimEvent(dependencies, notification))) return;

  const deliveries = recipients.map(({ delivery }) => delivery);
  const { unregisteredTokens } = await pushSender.sendPushes(deliveries);
  await Promise.all(
    recipients
      .filter(({ delivery }) => unregisteredTokens.includes(delivery.token))
      .map(({ workerId, delivery }) => removePushToken(firestore, workerId, delivery.token)),
  );
}

export async function notifyAboutJob(
  dependencies: Dependencies,
  { eventId, kind, job, workerIds }: JobNotification,
): Promise<void> {
  const companySnapshot = await dependencies.firestore.doc(`companies/${job.companyId}`).get();
  const company = parseOrSkipDocument(companySchema, companySnapshot);
  if (!company) return;

  const timeZone = getJobTimeZone(job, company);
  await notifyWorkers(dependencies, {
    eventId,
    companyId: company.id,
    workerIds,
    buildMessage: (language) => buildJobMessage(kind, job, timeZone, language),
  });
}
