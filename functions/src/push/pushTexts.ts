import { getDateInZone, getMonth } from '@/domain/calendarDates';
import type { Job } from '@/domain/documents';
import { toZonedDateTime } from '@/domain/instants';
import type { Language } from '@/domain/languages';
import type { PushMessage } from '@/domain/pushMessages';

export const JOB_PUSH_KINDS = [
  'invitation',
  'change',
  'cancellation',
  'withdrawal',
  'correction',
  'noShow',
] as const;
export type JobPushKind = (typeof JOB_PUSH_KINDS)[number];
type AbsenceDecision = 'approved' | 'rejected';

interface PushTexts {
  dateLocale: string;
  jobTitles: Record<JobPushKind, string>;
  absenceTitles: Record<AbsenceDecision, string>;
  absenceBody: string;
}

// A push shows on the lock screen, so its text holds no more than a job's title and date.
const PUSH_TEXTS: Record<Language, PushTexts> = {
  en: {
    dateLocale: 'en-GB',
    jobTitles: {
      invitation: 'New job invitation',
      change: 'Job changed',
      cancellation: 'Job cancelled',
      withdrawal: 'You were taken off a job',
      correction: 'Your hours were corrected',
      noShow: 'You were reported as a no-show',
    },
    absenceTitles: { approved: 'Absence approved', rejected: 'Absence rejected' },
    absenceBody: 'Tap to see your absences.',
  },
  de: {
    dateLocale: 'de-DE',
    jobTitles: {
      invitation: 'Neue Anfrage',
      change: 'Einsatz geändert',
      cancellation: 'Einsatz fällt aus',
      withdrawal: 'Du bist nicht mehr eingeplant',
      correction: 'Deine Stunden wurden korrigiert',
      noShow: 'Du wurdest als nicht erschienen gemeldet',
    },
    absenceTitles: { approved: 'Abwesenheit genehmigt', rejected: 'Abwesenheit abgelehnt' },
    absenceBody: 'Tippe, um deine Abwesenheiten zu sehen.',
  },
};

export function buildJobMessage(
  kind: JobPushKind,
  job: Job,
  timeZone: string,
  language: Language,
): PushMessage {
  const texts = PUSH_TEXTS[language];
  const month = getMonth(getDateInZone(job.start, timeZone));
  const date = toZonedDateTime(job.start, timeZone).toLocaleString(
    { weekday: 'short', day: 'numeric', month: 'short' },
    { locale: texts.dateLocale },
  );
  return {
    title: texts.jobTitles[kind],
    body: `${job.title} · ${date}`,
    data: kind === 'correction' ? { kind, jobId: job.id, month } : { kind, jobId: job.id },
  };
}

export function buildAbsenceMessage(decision: AbsenceDecision, language: Language): PushMessage {
  const texts = PUSH_TEXTS[language];
  return {
    title: texts.absenceTitles[decision],
    body: texts.absenceBody,
    data: { kind: 'absenceDecision' },
  };
}
