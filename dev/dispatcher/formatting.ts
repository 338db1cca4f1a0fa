import { type TimeSpan, toZonedDateTime } from '@/domain/instants';

export function formatDateTime(instant: string, timeZone: string): string {
  return toZonedDateTime(instant, timeZone).toFormat('yyyy-MM-dd HH:mm');
}

/** Repeats the date only when the span ends on another day. */
export function formatSpan(span: TimeSpan, timeZone: string): string {
  const start = toZonedDateTime(span.start, timeZone);
  const end = toZonedDateTime(span.end, timeZone);
  const endText = end.hasSame(start, 'day')
    ? end.toFormat('HH:mm')
    : formatDateTime(span.end, timeZone);
  return `${formatDateTime(span.start, timeZone)} – ${endText}`;
}

export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatCents(cents: number): string {
  return (cents / 100).toFixed(2);
}
