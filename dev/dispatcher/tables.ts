import { isConfirmed } from '@/domain/assignments';
import type { Absence, Company, Job, TimeEntry, Worker } from '@/domain/documents';
import { getJobTimeZone } from '@/domain/jobs';
import { getBreakMinutes, sumNetMinutes } from '@/domain/workedTimes';
import Table from 'cli-table3';
import { formatDateTime, formatDuration, formatSpan } from './formatting';
import type { JobReport, MemberReport } from './jobReport';

// Workers type some of this text, and a control character could rewrite the terminal's content.
const CONTROL_CHARACTER_PATTERN = /(?!\n)\p{Cc}/gu;

function formatTable(title: string, head: string[], rows: string[][]): string {
  if (rows.length === 0) return `${title}: none`;
  const table = new Table({ head, style: { head: [], border: [], compact: true } });
  table.push(...rows.map((row) => row.map((cell) => cell.replace(CONTROL_CHARACTER_PATTERN, ' '))));
  return `${title}\n${table.toString()}`;
}

export function formatWorkers(workers: Worker[]): string {
  const rows = workers.map(({ name, email, active, pushToken }) => [
    name,
    email,
    active ? 'active' : 'deactivated',
    pushToken ? 'registered' : '',
  ]);
  return formatTable('Workers', ['Name', 'E-mail', 'Account', 'Push'], rows);
}

export function formatJobs(jobs: Job[], company: Company): string {
  const rows = jobs.map((job) => [
    job.id,
    job.title,
    job.customerName,
    formatSpan(job, getJobTimeZone(job, company)),
    String(job.requiredCount),
    job.state,
  ]);
  return formatTable('Jobs', ['ID', 'Title', 'Customer', 'Local time', 'Required', 'State'], rows);
}

export function formatAbsences(absences: Absence[], workers: Worker[]): string {
  const rows = absences.map(({ id, workerId, type, from, to, state, note }) => {
    const workerName = workers.find((worker) => worker.id === workerId)?.name ?? workerId;
    return [id, workerName, type, from, to, state, note ?? ''];
  });
  return formatTable('Absences', ['ID', 'Worker', 'Type', 'From', 'To', 'State', 'Note'], rows);
}

function joinLines(...lines: (string | null | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function formatEntryCells(entry: TimeEntry | undefined, timeZone: string): string[] {
  if (!entry) return ['', '', ''];
  return [
    joinLines(formatSpan(entry, timeZone), `${getBreakMinutes(entry)} min break`),
    formatDuration(entry.netMinutes),
    joinLines(entry.state, entry.signatureId && 'signed', entry.invoicedAt && 'invoiced'),
  ];
}

function formatMemberRow(
  { name, assignment, timeEntry }: MemberReport,
  timeZone: string,
): string[] {
  const statusTime = assignment?.lastStatusAt && formatDateTime(assignment.lastStatusAt, timeZone);
  return [
    assignment?.isTeamLead ? `${name} (leader)` : name,
    joinLines(assignment?.answer ?? 'deleted', assignment?.declineReason),
    joinLines(assignment?.state, statusTime),
    ...formatEntryCells(timeEntry, timeZone),
  ];
}

export function formatJobReport({ job, timeZone, members, signatures }: JobReport): string {
  const confirmedMembers = members.filter(
    ({ assignment }) => assignment && isConfirmed(assignment),
  );
  const memberRows = members.map((member) => formatMemberRow(member, timeZone));
  const problemRows = members.flatMap(({ name, problems }) =>
    problems.map(({ at, note }) => [name, formatDateTime(at, timeZone), note ?? '']),
  );
  const noShowRows = members.flatMap(({ name, assignment, noShowReports }) => {
    const state = assignment?.state === 'noShow' ? 'in effect' : 'reverted';
    return noShowReports.map(({ at, comment }) => [
      name,
      formatDateTime(at, timeZone),
      comment,
      state,
    ]);
  });
  const signatureRows = signatures.map(({ signerName, signedAt, signedEntries }) => [
    signerName,
    formatDateTime(signedAt, timeZone),
    String(signedEntries.length),
    formatDuration(sumNetMinutes(signedEntries)),
  ]);

  return [
    joinLines(
      `${job.title} for ${job.customerName}`,
      `${formatSpan(job, timeZone)} (${timeZone})`,
      job.siteAddress,
      `${job.state}, version ${job.version}, ${confirmedMembers.length} of ${job.requiredCount} confirmed`,
    ),
    formatTable('Crew', ['Worker', 'Answer', 'Status', 'Times', 'Net', 'Entry'], memberRows),
    formatTable('Problems', ['Worker', 'Time', 'Note'], problemRows),
    formatTable('No-show reports', ['Worker', 'Time', 'Comment', 'State'], noShowRows),
    formatTable('Signatures', ['Signer', 'Time', 'Entries', 'Net'], signatureRows),
  ].join('\n\n');
}
