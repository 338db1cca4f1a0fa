// In-memory documents for unit tests. The default job runs 08:00–16:30 on 10 June 2027 in Berlin.
import { DateTime } from 'luxon';
import { getAssignmentId } from '@/domain/assignments';
import type { Booking } from '@/domain/bookings';
import type { Absence, Assignment, Job, StatusEvent, TimeEntry } from '@/domain/documents';
import { type TimeSpan, toInstant } from '@/domain/instants';
import type { WorkedTimes } from '@/domain/primitives';
import { buildStrokesSvg } from '@/domain/strokesSvg';

export const JOB_TIME_ZONE = 'Europe/Berlin';
const JOB_DATE = '2027-06-10';

/** `wallClock` is Berlin time: `HH:mm[:ss]` on the job's date, or `YYYY-MM-DDTHH:mm`. */
export function buildInstant(wallClock: string): string {
  const dateTime = wallClock.includes('T') ? wallClock : `${JOB_DATE}T${wallClock}`;
  return toInstant(DateTime.fromISO(dateTime, { zone: JOB_TIME_ZONE }));
}

export function buildDate(wallClock: string): Date {
  return new Date(buildInstant(wallClock));
}

export function buildSpan(start: string, end: string): TimeSpan {
  return { start: buildInstant(start), end: buildInstant(end) };
}

export function buildTimes(start: string, end: string, ...breaks: [string, string][]): WorkedTimes {
  return { ...buildSpan(start, end), breaks: breaks.map((bounds) => buildSpan(...bounds)) };
}

export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    id: 'job1',
    companyId: 'company1',
    title: 'Stage build',
    customerName: 'Quay Events',
    description: 'Unload and assemble the stage.',
    ...buildSpan('08:00', '16:30'),
    siteAddress: 'Kaistrasse 1',
    siteCity: 'Hamburg',
    lat: 53.54,
    lng: 9.98,
    requiredCount: 2,
    state: 'open',
    version: 1,
    workerIds: [],
    fieldChanges: [],
    ...overrides,
  };
}

/** Defaults to a confirmed member. */
export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  const { jobId = 'job1', workerId = 'member' } = overrides;
  return {
    id: getAssignmentId(jobId, workerId),
    companyId: 'company1',
    jobId,
    workerId,
    workerName: 'Mia Member',
    isTeamLead: false,
    answer: 'accepted',
    state: 'confirmed',
    ...overrides,
  };
}

export function buildTeamLead(overrides: Partial<Assignment> = {}): Assignment {
  return buildAssignment({
    workerId: 'lead',
    workerName: 'Leo Lead',
    isTeamLead: true,
    ...overrides,
  });
}

/** Defaults to an entry of 08:00–16:00 that `member` submitted. */
export function buildStoredEntry(
  member: Assignment,
  overrides: Partial<TimeEntry> = {},
): TimeEntry {
  const { id, companyId, jobId, workerId, workerName } = member;
  return {
    id,
    assignmentId: id,
    companyId,
    jobId,
    workerId,
    ...buildTimes('08:00', '16:00'),
    netMinutes: 480,
    state: 'submitted',
    editedBy: workerId,
    editedByName: workerName,
    updatedAt: buildInstant('16:05'),
    ...overrides,
  };
}

export function buildStatusEvent(kind: StatusEvent['kind'], wallClock: string): StatusEvent {
  const { id: assignmentId, companyId, jobId, workerId } = buildAssignment();
  const at = buildInstant(wallClock);
  return { id: kind, assignmentId, companyId, jobId, workerId, createdBy: workerId, kind, at };
}

export interface BookingOverrides extends Partial<
  Omit<Booking, 'job' | 'assignment' | 'timeEntry'>
> {
  job?: Partial<Job>;
  assignment?: Partial<Assignment>;
  timeEntry?: Partial<TimeEntry>;
}

/** Defaults to a confirmed booking without statuses or a time entry. */
export function buildBooking(overrides: BookingOverrides = {}): Booking {
  const job = buildJob(overrides.job);
  const assignment = buildAssignment({ jobId: job.id, ...overrides.assignment });
  return {
    timeZone: JOB_TIME_ZONE,
    queuedAnswer: null,
    statusEvents: [],
    refusedItems: [],
    ...overrides,
    job,
    assignment,
    timeEntry: overrides.timeEntry && buildStoredEntry(assignment, overrides.timeEntry),
  };
}

export function buildAbsence(overrides: Partial<Absence> = {}): Absence {
  return {
    id: 'absence1',
    companyId: 'company1',
    workerId: 'member',
    type: 'vacation',
    from: '2027-06-07',
    to: '2027-06-11',
    state: 'approved',
    ...overrides,
  };
}

export function buildSignatureSvg(paths = ['M10 10 L80 40']): string {
  return buildStrokesSvg({ paths, width: 320, height: 160, strokeColor: '#111', strokeWidth: 2.5 });
}
