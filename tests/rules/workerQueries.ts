export interface WorkerQuery {
  collectionName: string;
  ownerField: 'workerId' | 'workerIds';
  /** The field that the query orders by and limits to a range. */
  rangeField: string;
  direction: 'asc' | 'desc';
}

/** The composite queries of the app and of requestAbsence. Each also filters by `companyId`. */
export const WORKER_QUERIES: WorkerQuery[] = [
  { collectionName: 'jobs', ownerField: 'workerIds', rangeField: 'end', direction: 'asc' },
  { collectionName: 'assignments', ownerField: 'workerId', rangeField: 'jobEnd', direction: 'asc' },
  { collectionName: 'timeEntries', ownerField: 'workerId', rangeField: 'end', direction: 'asc' },
  { collectionName: 'statusEvents', ownerField: 'workerId', rangeField: 'at', direction: 'asc' },
  { collectionName: 'absences', ownerField: 'workerId', rangeField: 'to', direction: 'desc' },
];
