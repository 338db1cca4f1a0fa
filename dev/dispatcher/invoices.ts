import { rm } from 'node:fs/promises';
import { isConfirmed } from '@/domain/assignments';
import { type Job, timeEntrySchema } from '@/domain/documents';
import { runTransaction } from '@/functions/src/firestore/conflicts';
import { parseDocument } from '@/functions/src/firestore/snapshots';
import isDeepEqual from 'fast-deep-equal';
import type { Dispatcher } from './connection';
import { type InvoiceLine, writeInvoiceFiles } from './invoiceFiles';
import { type MemberReport, readJobReport } from './jobReport';

interface InvoiceOptions {
  outputDirectory: string;
  hourlyRateCents?: number;
}

export interface Invoice {
  /** Holds the invoice's files. Undefined when there was nothing to bill. */
  directory: string | undefined;
  lines: InvoiceLine[];
  /** Members who cannot be billed yet. */
  omissions: { workerName: string; reason: 'no-show' | 'hours missing' }[];
}

function listBillableLines(members: MemberReport[]): InvoiceLine[] {
  return members.flatMap(({ name, assignment, timeEntry }) => {
    if (!timeEntry || timeEntry.invoicedAt || assignment?.state === 'noShow') return [];
    return [{ workerName: name, entry: timeEntry }];
  });
}

function listOmissions(members: MemberReport[]): Invoice['omissions'] {
  return members.flatMap(({ name: workerName, assignment, timeEntry }): Invoice['omissions'] => {
    if (!assignment || timeEntry?.invoicedAt) return [];
    if (assignment.state === 'noShow') return [{ workerName, reason: 'no-show' }];
    return isConfirmed(assignment) && !timeEntry ? [{ workerName, reason: 'hours missing' }] : [];
  });
}

/** Returns false, and writes nothing, when a line has been edited, billed or become a no-show. */
function markAsInvoiced(
  { firestore }: Dispatcher,
  job: Job,
  lines: InvoiceLine[],
): Promise<boolean> {
  const entries = lines.map(({ entry }) => entry);
  const entryRefs = entries.map(({ id }) => firestore.doc(`timeEntries/${id}`));
  const assignmentRefs = entries.map(({ id }) => firestore.doc(`assignments/${id}`));

  return runTransaction(firestore, async (transaction) => {
    const jobSnapshot = await transaction.get(firestore.doc(`jobs/${job.id}`));
    const assignmentSnapshots = await transaction.getAll(...assignmentRefs);
    const entrySnapshots = await transaction.getAll(...entryRefs);
    const currentEntries = entrySnapshots.map((snapshot) =>
      parseDocument(timeEntrySchema, snapshot),
    );
    if (!isDeepEqual(currentEntries, entries)) return false;
    if (assignmentSnapshots.some((snapshot) => snapshot.get('state') === 'noShow')) return false;

    const invoicedAt = new Date().toISOString();
    for (const entryRef of entryRefs) {
      transaction.update(entryRef, { state: 'locked', invoicedAt, updatedAt: invoicedAt });
    }
    if (jobSnapshot.get('state') !== 'cancelled') {
      transaction.update(jobSnapshot.ref, { state: 'completed' });
    }
    return true;
  });
}

/**
 * Bills the job's entries that are not invoiced yet, locks them and completes the job. The files
 * are written first, so that no entry is marked as invoiced without an invoice that lists it.
 */
export async function createInvoice(
  dispatcher: Dispatcher,
  jobId: string,
  options: InvoiceOptions,
): Promise<Invoice> {
  const report = await readJobReport(dispatcher, jobId);
  const lines = listBillableLines(report.members);
  const omissions = listOmissions(report.members);
  if (lines.length === 0) return { directory: undefined, lines, omissions };

  const { outputDirectory, hourlyRateCents } = options;
  const directory = await writeInvoiceFiles(outputDirectory, report, lines, hourlyRateCents);
  if (await markAsInvoiced(dispatcher, report.job, lines)) return { directory, lines, omissions };

  await rm(directory, { recursive: true });
  return createInvoice(dispatcher, jobId, options);
}
