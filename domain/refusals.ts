/** Every `details.reason` with which a callable refuses a signed-in worker's request. */
export const REFUSAL_REASONS = [
  'accountDisabled',
  'permissionDenied',
  'invalidRequest',
  'jobFilled',
  'jobCancelled',
  'jobEnded',
  'jobChanged',
  'alreadyAnswered',
  'invalidTimeEntry',
  'entryLocked',
  'entrySetByTeamLead',
  'invalidDateRange',
  'absenceOverlap',
  'noShowTooEarly',
  'memberArrived',
  'memberNoShow',
  'crewEntriesMissing',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The `details.reason` of getCompanyByCode, which needs no sign-in. */
export const COMPANY_NOT_FOUND_REASON = 'companyNotFound';
