import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CalendarEvent } from './types';
import { getLiveWindow } from '@/domain/jobWindows';
import { timeSpanSchema } from '@/domain/primitives';
import { createSerialRunner } from '@/services/async/serialRunner';
import type { PermissionState } from '@/services/device/types';
import { openRecordStore, type RecordStore } from '@/services/storage/recordStore';
import { getWorkerKeyPrefix } from '@/services/storage/storageKeys';
import type { Services } from '@/services/types';

const calendarLinkSchema = v.object({
  jobId: v.string(),
  eventId: v.string(),
  /** The contents last written, so that an unchanged job causes no calendar access. */
  event: v.object({
    ...timeSpanSchema.entries,
    title: v.string(),
    location: v.string(),
    notes: v.string(),
    timeZone: v.string(),
  }),
});
type CalendarLink = v.InferOutput<typeof calendarLinkSchema>;

export type CalendarResult = 'synced' | 'denied' | 'noCalendar' | 'failed';

interface CalendarState {
  permission: PermissionState;
  lastResult: CalendarResult | null;
}

/** Keeps at most one calendar event per job. No method rejects. */
export interface CalendarSync {
  store: StoreApi<CalendarState>;
  links: RecordStore<CalendarLink>['store'];
  refreshPermission: () => Promise<void>;
  requestPermission: () => Promise<void>;
  /** Creates or updates the job's event, also when the user has deleted it. */
  addEvent: (jobId: string, event: CalendarEvent) => Promise<CalendarResult>;
  /**
   * Updates the linked events in `eventsByJobId`, deletes the other linked events unless they are
   * in the past, and creates the missing ones when `shouldAdd` is true.
   */
  reconcileEvents: (
    eventsByJobId: Map<string, CalendarEvent>,
    shouldAdd: boolean,
  ) => Promise<CalendarResult>;
}

export async function openCalendarSync(
  workerId: string,
  services: Pick<Services, 'calendar' | 'storage' | 'clock' | 'crashReporter'>,
): Promise<CalendarSync> {
  const { calendar, clock, crashReporter } = services;
  const links = await openRecordStore(
    getWorkerKeyPrefix(workerId, 'calendar'),
    calendarLinkSchema,
    services,
  );
  const store = createStore<CalendarState>(() => ({
    permission: 'undetermined',
    lastResult: null,
  }));
  const runSerially = createSerialRunner();

  async function updatePermission(request: Promise<PermissionState>): Promise<void> {
    try {
      store.setState({ permission: await request });
    } catch (error) {
      crashReporter.reportError(error, { operation: 'readCalendarPermission' });
    }
  }

  async function createLinkedEvent(jobId: string, event: CalendarEvent): Promise<CalendarResult> {
    const eventId = await calendar.createEvent(event);
    if (eventId === null) return 'noCalendar';
    try {
      await links.updateRecord(jobId, () => ({ jobId, eventId, event }));
    } catch (error) {
      // Without its link, the event would be created a second time.
      await calendar.deleteEvent(eventId);
      throw error;
    }
    return 'synced';
  }

  async function writeEvent(
    jobId: string,
    event: CalendarEvent,
    shouldAdd: boolean,
  ): Promise<CalendarResult> {
    const link = links.store.getState()[jobId];
    if (link && (await calendar.hasEvent(link.eventId))) {
      await calendar.updateEvent(link.eventId, event);
      await links.updateRecord(jobId, () => ({ ...link, event }));
      return 'synced';
    }
    await links.removeRecord(jobId);
    return shouldAdd ? createLinkedEvent(jobId, event) : 'synced';
  }

  async function unlinkEvent({ jobId, eventId, event }: CalendarLink): Promise<CalendarResult> {
    const now = clock.getNow();
    const isPast = event.end <= now.toISOString();
    // A job that has ended can still be extended or postponed, and must then keep its one event.
    if (isPast && event.end >= getLiveWindow(now).from) return 'synced';
    if (!isPast && (await calendar.hasEvent(eventId))) await calendar.deleteEvent(eventId);
    await links.removeRecord(jobId);
    return 'synced';
  }

  function reportFailure(error: unknown): CalendarResult {
    crashReporter.reportError(error, { operation: 'syncCalendar' });
    return 'failed';
  }

  async function reconcileEvents(
    eventsByJobId: Map<string, CalendarEvent>,
    shouldAdd: boolean,
  ): Promise<CalendarResult> {
    const currentLinks = links.store.getState();
    const results: CalendarResult[] = [];
    for (const link of Object.values(currentLinks)) {
      if (!link || eventsByJobId.has(link.jobId)) continue;
      results.push(await unlinkEvent(link).catch(reportFailure));
    }
    for (const [jobId, event] of eventsByJobId) {
      if (isDeepEqual(currentLinks[jobId]?.event, event)) continue;
      results.push(await writeEvent(jobId, event, shouldAdd).catch(reportFailure));
    }
    return results.find((result) => result !== 'synced') ?? 'synced';
  }

  function runWithPermission(operation: () => Promise<CalendarResult>): Promise<CalendarResult> {
    return runSerially(async () => {
      await updatePermission(calendar.getPermission());
      const isGranted = store.getState().permission === 'granted';
      const lastResult = isGranted ? await operation().catch(reportFailure) : 'denied';
      store.setState({ lastResult });
      return lastResult;
    });
  }

  return {
    store,
    links: links.store,
    refreshPermission: () => updatePermission(calendar.getPermission()),
    requestPermission: () => updatePermission(calendar.requestPermission()),
    addEvent: (jobId, event) => runWithPermission(() => writeEvent(jobId, event, true)),
    reconcileEvents: (eventsByJobId, shouldAdd) =>
      runWithPermission(() => reconcileEvents(eventsByJobId, shouldAdd)),
  };
}
