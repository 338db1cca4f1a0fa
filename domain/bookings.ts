import { isConfirmed } from './assignments';
import type { Assignment, Company, Job, ProgressStatus, StatusEvent, TimeEntry } from './documents';
import type { Draft } from './drafts';
import { compareIsoStrings } from './instants';
import { getUnseenChanges, type UnseenChange } from './jobChanges';
import { getJobTimeZone, hasJobEnded } from './jobs';
import type { JobSummary, RefusedItem } from './outboxItems';
import { isItemOfJob, type Overlaid, type OverlayItem, overlayJobRecords } from './overlay';
import { getEffectiveState } from './statuses';
import { getTimeEntryRefusal } from './timeEntries';

/** A job with the signed-in worker's own documents for it and the outbox applied. */
export interface Booking {
  job: Job;
  timeZone: string;
  /** `state` includes the status events that the trigger has not applied yet. */
  assignment: Assignment;
  queuedAnswer: 'accepted' | 'declined' | null;
  /** Oldest first. */
  statusEvents: Overlaid<StatusEvent>[];
  timeEntry: Overlaid<TimeEntry> | undefined;
  refusedItems: RefusedItem[];
}

interface BookingSources {
  company: Pick<Company, 'timeZone'>;
  jobs: Job[];
  assignments: Assignment[];
  statusEvents: StatusEvent[];
  timeEntries: TimeEntry[];
  overlayItems: OverlayItem[];
  refusedItems: RefusedItem[];
}

function getQueuedAnswer(assignment: Assignment, items: OverlayItem[]): Booking['queuedAnswer'] {
  if (assignment.answer !== 'pending') return null;
  const answerItem = items
    .filter((item) => item.type === 'answer')
    .find((item) => item.payload.assignmentId === assignment.id);
  return answerItem?.payload.answer ?? null;
}

function groupEventsByJob(events: StatusEvent[]): Map<string, StatusEvent[]> {
  const eventsByJobId = new Map<string, StatusEvent[]>();
  for (const event of events) {
    eventsByJobId.set(event.jobId, [...(eventsByJobId.get(event.jobId) ?? []), event]);
  }
  return eventsByJobId;
}

export function compareBookingsByStart(first: Booking, second: Booking): number {
  return compareIsoStrings(first.job.start, second.job.start);
}

/** Returns one booking per assignment whose job is known, ordered by start. */
export function buildBookings(sources: BookingSources): Booking[] {
  const jobsById = new Map(sources.jobs.map((job) => [job.id, job]));
  const entriesById = new Map(sources.timeEntries.map((entry) => [entry.id, entry]));
  const eventsByJobId = groupEventsByJob(sources.statusEvents);

  const bookings = sources.assignments.flatMap((storedAssignment) => {
    const job = jobsById.get(storedAssignment.jobId);
    if (!job) return [];

    const storedEntry = entriesById.get(storedAssignment.id);
    const storedRecords = {
      assignments: [storedAssignment],
      statusEvents: eventsByJobId.get(job.id) ?? [],
      timeEntries: storedEntry ? [storedEntry] : [],
      signatures: [],
    };
    const records = overlayJobRecords(
      storedRecords,
      sources.overlayItems,
      storedAssignment.workerId,
    );
    const [assignment = storedAssignment] = records.assignments;
    return {
      job,
      timeZone: getJobTimeZone(job, sources.company),
      assignment: {
        ...assignment,
        state: getEffectiveState(assignment.state, records.statusEvents),
      },
      queuedAnswer: getQueuedAnswer(assignment, sources.overlayItems),
      statusEvents: records.statusEvents.sort((first, second) =>
        compareIsoStrings(first.at, second.at),
      ),
      timeEntry: records.timeEntries[0],
      refusedItems: sources.refusedItems.filter((item) => isItemOfJob(item, job.id)),
    };
  });
  return bookings.sort(compareBookingsByStart);
}

export function getJobSummary({ job, timeZone }: Booking): JobSummary {
  return { id: job.id, title: job.title, start: job.start, timeZone };
}

export function findStatusEvent(
  booking: Booking,
  status: ProgressStatus,
): Overlaid<StatusEvent> | undefined {
  return booking.statusEvents.find((event) => event.kind === status);
}

export function listUnseenChanges({ job, assignment }: Booking): UnseenChange[] {
  return getUnseenChanges(job, assignment.lastSeenVersion ?? job.version);
}

export function isOpenInvitation({ job, assignment }: Booking, now: Date): boolean {
  return assignment.answer === 'pending' && job.state !== 'cancelled' && !hasJobEnded(job, now);
}

/** Confirmed, on a job that is not cancelled. */
export function isActiveBooking({ job, assignment }: Booking): boolean {
  return isConfirmed(assignment) && job.state !== 'cancelled';
}

export function areHoursMissing(booking: Booking, now: Date): boolean {
  const isOver = booking.assignment.state === 'finished' || hasJobEnded(booking.job, now);
  return isActiveBooking(booking) && isOver && !booking.timeEntry;
}

export type TimeEntryOffer = 'enterHours' | 'continueDraft' | 'viewHours';

/** Selects the time entry button of a job card, or null when the card needs none. */
export function getTimeEntryOffer(
  booking: Booking,
  draft: Draft | undefined,
  now: Date,
): TimeEntryOffer | null {
  const { job, assignment, statusEvents, timeEntry } = booking;
  const target = { member: assignment, editor: assignment, existingEntry: timeEntry };
  const canWrite = getTimeEntryRefusal(target, job, now) === null;
  if (canWrite && draft?.form) return 'continueDraft';
  if (isActiveBooking(booking)) return areHoursMissing(booking, now) ? 'enterHours' : null;

  // Job detail hides its actions after a cancellation, withdrawal or no-show report, although
  // hours may have been worked.
  if (timeEntry) return 'viewHours';
  const mayHaveWorked =
    draft !== undefined || statusEvents.length > 0 || assignment.state === 'noShow';
  return canWrite && mayHaveWorked ? 'enterHours' : null;
}
