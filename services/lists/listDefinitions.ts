// Every Firestore query of the app. Each needs its index in firestore.indexes.json.
import {
  collection,
  type Firestore,
  limit,
  orderBy,
  query,
  type Query,
  type QueryConstraint,
  where,
} from 'firebase/firestore';
import * as v from 'valibot';
import type { ListDefinition, ListDocument } from './types';
import { getDateInZone, getMonthRange, shiftDate } from '@/domain/calendarDates';
import {
  type Absence,
  absenceSchema,
  type Assignment,
  assignmentSchema,
  type Job,
  jobSchema,
  type Signature,
  signatureSchema,
  type StatusEvent,
  statusEventSchema,
  type TimeEntry,
  timeEntrySchema,
} from '@/domain/documents';
import {
  getActivityWindow,
  getMonthWindow,
  type JobWindow,
  LIVE_WINDOW_DAYS,
} from '@/domain/jobWindows';

const MAX_ABSENCE_COUNT = 100;
const STORED_MONTH_COUNT = 3;

// The app never reads workerIds, which can hold hundreds of IDs per job.
const listedJobSchema = v.pipe(
  jobSchema,
  v.transform((job): Job => ({ ...job, workerIds: [] })),
);

export interface ListScope {
  firestore: Firestore;
  companyId: string;
  workerId: string;
}

export interface BookingLists {
  jobs: ListDefinition<Job>;
  assignments: ListDefinition<Assignment>;
  statusEvents: ListDefinition<StatusEvent>;
  timeEntries: ListDefinition<TimeEntry>;
}

interface CrewLists {
  assignments: ListDefinition<Assignment>;
  timeEntries: ListDefinition<TimeEntry>;
  signatures: ListDefinition<Signature>;
}

function queryCompany(
  scope: ListScope,
  collectionName: string,
  ...constraints: QueryConstraint[]
): Query {
  const isInCompany = where('companyId', '==', scope.companyId);
  return query(collection(scope.firestore, collectionName), isInCompany, ...constraints);
}

/** Returns a function that defines lists sharing a name prefix and an expiry date. */
function createListDefiner(scope: ListScope, namePrefix: string, expiresOn: string | null) {
  return function defineList<Document extends ListDocument>(
    collectionName: string,
    schema: v.GenericSchema<unknown, Document>,
    constraints: QueryConstraint[],
  ): ListDefinition<Document> {
    const name = `${namePrefix}/${collectionName}`;
    return { name, expiresOn, schema, query: queryCompany(scope, collectionName, ...constraints) };
  };
}

function filterByWindow(field: string, { from, to }: JobWindow): QueryConstraint[] {
  const lowerBound = where(field, '>=', from);
  return to ? [lowerBound, where(field, '<', to)] : [lowerBound];
}

function defineBookingLists(
  scope: ListScope,
  window: JobWindow,
  namePrefix: string,
  expiresOn: string | null,
): BookingLists {
  const defineList = createListDefiner(scope, namePrefix, expiresOn);
  const isInvited = where('workerIds', 'array-contains', scope.workerId);
  const isOwn = where('workerId', '==', scope.workerId);
  return {
    jobs: defineList('jobs', listedJobSchema, [isInvited, ...filterByWindow('end', window)]),
    assignments: defineList('assignments', assignmentSchema, [
      isOwn,
      ...filterByWindow('jobEnd', window),
    ]),
    statusEvents: defineList('statusEvents', statusEventSchema, [
      isOwn,
      ...filterByWindow('at', getActivityWindow(window)),
    ]),
    timeEntries: defineList('timeEntries', timeEntrySchema, [
      isOwn,
      ...filterByWindow('end', getActivityWindow(window)),
    ]),
  };
}

export function defineLiveLists(scope: ListScope, liveWindow: JobWindow): BookingLists {
  return defineBookingLists(scope, liveWindow, 'live', null);
}

export function defineMonthLists(scope: ListScope, month: string): BookingLists {
  const expiresOn = shiftDate(getMonthRange(month).to, { months: STORED_MONTH_COUNT });
  return defineBookingLists(scope, getMonthWindow(month), `months/${month}`, expiresOn);
}

export function defineAbsenceList(scope: ListScope): ListDefinition<Absence> {
  const defineList = createListDefiner(scope, 'live', null);
  return defineList('absences', absenceSchema, [
    where('workerId', '==', scope.workerId),
    orderBy('to', 'desc'),
    limit(MAX_ABSENCE_COUNT),
  ]);
}

export function defineCrewLists(scope: ListScope, jobId: string, jobEnd: string): CrewLists {
  const expiresOn = shiftDate(getDateInZone(jobEnd, 'utc'), { days: LIVE_WINDOW_DAYS });
  const defineList = createListDefiner(scope, `crews/${jobId}`, expiresOn);
  const isOfJob = where('jobId', '==', jobId);
  return {
    assignments: defineList('assignments', assignmentSchema, [isOfJob]),
    timeEntries: defineList('timeEntries', timeEntrySchema, [isOfJob]),
    signatures: defineList('signatures', signatureSchema, [isOfJob]),
  };
}
