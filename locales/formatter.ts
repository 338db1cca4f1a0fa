import type { TFunction } from 'i18next';
import { type DateTime, IANAZone } from 'luxon';
import type { Booking } from '@/domain/bookings';
import {
  type DateRange,
  getDateInZone,
  getDayDifference,
  getMonth,
  parseCalendarDate,
} from '@/domain/calendarDates';
import { type TimeSpan, toZonedDateTime } from '@/domain/instants';
import type { WorkedTimes } from '@/domain/primitives';
import { getBreakMinutes, getNetMinutes } from '@/domain/workedTimes';

const DATE_STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

interface FormatterSettings {
  languageTags: string[];
  uses24HourClock: boolean;
  timeZone: string;
}

/** Formats dates, times and durations for the phone's locale and 12 or 24-hour clock. */
export class Formatter {
  constructor(
    private readonly settings: FormatterSettings,
    private readonly t: TFunction,
  ) {}

  /** `date` is `YYYY-MM-DD`, or `YYYY-MM` for the `monthYear` style. */
  formatDate(date: string, style: DateStyle = 'short'): string {
    const locale = this.settings.languageTags[0];
    // Hours are totalled by Gregorian month, which a locale's default calendar would mislabel.
    const options = { ...DATE_STYLES[style], calendar: 'gregory' };
    return parseCalendarDate(date).toLocaleString(options, { locale });
  }

  formatDay(instant: string, timeZone: string, style: DateStyle = 'short'): string {
    return this.formatDate(getDateInZone(instant, timeZone), style);
  }

  formatJobAndDay({ job, timeZone }: Booking): string {
    return joinDetails([job.title, this.formatDay(job.start, timeZone)]);
  }

  formatRelativeDay(instant: string, timeZone: string, now: Date): string {
    const date = getDateInZone(instant, timeZone);
    const dayOffset = getDayDifference(getDateInZone(now.toISOString(), timeZone), date);
    if (dayOffset === 0) return this.t('format.today');
    if (dayOffset === 1) return this.t('format.tomorrow');
    return this.formatDate(date);
  }

  /** Includes the year unless the whole range lies in the year of `today`. */
  formatDateRange({ from, to }: DateRange, today: string): string {
    const currentYear = parseCalendarDate(today).year;
    const isCurrentYear = [from, to].every((date) => parseCalendarDate(date).year === currentYear);
    const style = isCurrentYear ? 'dayMonth' : 'dayMonthYear';
    if (from === to) return this.formatDate(from, style);
    const lastDate = this.formatDate(to, style);
    const lastDay = parseCalendarDate(to).day;
    // Hermes has no Intl formatRange, so the day number is widened to a range, as in "7–11 Jun".
    const textAroundDay = lastDate.split(new RegExp(`\\b${lastDay}\\b`));
    if (getMonth(from) === getMonth(to) && textAroundDay.length === 2) {
      return textAroundDay.join(`${parseCalendarDate(from).day}–${lastDay}`);
    }
    return `${this.formatDate(from, style)} – ${lastDate}`;
  }

  formatTime(instant: string, timeZone: string): string {
    return this.formatClockTime(toZonedDateTime(instant, timeZone));
  }

  /** The time on the phone's clock, followed by the date unless that is today. */
  formatTimestamp(instant: string, now: Date): string {
    const timeZone = this.getPhoneTimeZone();
    const date = getDateInZone(instant, timeZone);
    const time = this.formatTime(instant, timeZone);
    const isToday = date === getDateInZone(now.toISOString(), timeZone);
    return isToday ? time : `${time}, ${this.formatDate(date)}`;
  }

  /** Marks an end on a later date with the day offset, as in "17:00–01:00 +1". */
  formatTimeRange(span: TimeSpan, timeZone: string): string {
    const range = `${this.formatTime(span.start, timeZone)}–${this.formatTime(span.end, timeZone)}`;
    const dayOffset = getDayDifference(
      getDateInZone(span.start, timeZone),
      getDateInZone(span.end, timeZone),
    );
    return dayOffset > 0 ? `${range} +${dayOffset}` : range;
  }

  formatZonedTimeRange(span: TimeSpan, timeZone: string): string {
    const range = this.formatTimeRange(span, timeZone);
    const zoneLabel = this.formatZoneLabel(span.start, timeZone);
    return zoneLabel ? `${range} (${zoneLabel})` : range;
  }

  /** Returns null when the phone's UTC offset at `instant` equals that of `timeZone`. */
  formatZoneLabel(instant: string, timeZone: string): string | null {
    const phoneOffset = toZonedDateTime(instant, this.getPhoneTimeZone()).offset;
    if (toZonedDateTime(instant, timeZone).offset === phoneOffset) return null;
    const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
    return this.t('format.zoneLabel', { city });
  }

  formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    return this.t('format.duration', { hours, minutes: totalMinutes % 60 });
  }

  /** Omits a zero part: "8 h", "30 min", "7 h 45 min". */
  formatShortDuration(totalMinutes: number): string {
    if (totalMinutes < 60) return this.t('format.minutes', { minutes: totalMinutes });
    if (totalMinutes % 60 === 0) return this.t('format.hours', { hours: totalMinutes / 60 });
    return this.formatDuration(totalMinutes);
  }

  /** For chart labels: "8 h", "16:30 h". */
  formatCompactDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = String(totalMinutes % 60).padStart(2, '0');
    return this.t('format.hours', { hours: minutes === '00' ? hours : `${hours}:${minutes}` });
  }

  formatBreakTotal(times: WorkedTimes): string {
    const breakMinutes = getBreakMinutes(times);
    if (breakMinutes === 0) return this.t('format.noBreak');
    return this.t('format.breakTotal', { duration: this.formatShortDuration(breakMinutes) });
  }

  formatWorkedTimes(times: WorkedTimes, timeZone: string): string {
    return joinDetails([this.formatTimeRange(times, timeZone), this.formatBreakTotal(times)]);
  }

  formatWorkedTimesWithNet(times: WorkedTimes, timeZone: string): string {
    const netDuration = this.formatDuration(getNetMinutes(times));
    return joinDetails([this.formatWorkedTimes(times, timeZone), netDuration]);
  }

  /** The operating system can report a zone name that the JavaScript engine's Intl rejects. */
  private getPhoneTimeZone(): string {
    const { timeZone } = this.settings;
    return IANAZone.create(timeZone).isValid ? timeZone : 'system';
  }

  private formatClockTime({ hour, minute }: DateTime): string {
    const minutes = String(minute).padStart(2, '0');
    if (this.settings.uses24HourClock) return `${String(hour).padStart(2, '0')}:${minutes}`;
    const time = `${hour % 12 || 12}:${minutes}`;
    return this.t(hour < 12 ? 'format.timeAm' : 'format.timePm', { time });
  }
}

/** Joins the present parts with a middle dot. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
