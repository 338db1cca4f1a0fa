import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { type PlannedReminder, planReminders } from '@/domain/reminders';
import { useLiveBookings } from '@/hooks/useBookings';
import { useOutboxState } from '@/hooks/useOutbox';
import { usePreference } from '@/hooks/usePreference';
import { usePushPermission } from '@/hooks/usePushPermission';
import type { Formatter } from '@/locales/formatter';
import type { Reminder } from '@/services/push/types';

/** Keeps the planning out of the frame that responds to a tap. */
const FOREGROUND_DEBOUNCE_MS = 500;

function buildReminder(planned: PlannedReminder, t: TFunction, formatter: Formatter): Reminder {
  const { kind, fireAt } = planned;
  const title = t(`notifications.${kind}.title`);
  if (planned.kind === 'outboxReminder') {
    return {
      id: kind,
      fireAt,
      title,
      body: t('notifications.outboxReminder.body'),
      data: { kind },
    };
  }
  const { job, timeZone } = planned.booking;
  const time = formatter.formatTime(job.start, timeZone);
  const body = t(`notifications.${planned.kind}.body`, { job: job.title, time });
  return { id: `${kind}/${job.id}`, fireAt, title, body, data: { kind, jobId: job.id } };
}

function useBackgroundedAt(): string | null {
  const { appLifecycle, clock } = useServices();
  const [backgroundedAt, setBackgroundedAt] = useState<string | null>(null);
  useEffect(() => appLifecycle.onForeground(() => setBackgroundedAt(null)), [appLifecycle]);
  useEffect(
    () => appLifecycle.onBackground(() => setBackgroundedAt(clock.getNow().toISOString())),
    [appLifecycle, clock],
  );
  return backgroundedAt;
}

/** Keeps the phone's scheduled notifications in step with the jobs and the outbox. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { reminderScheduler, clock, crashReporter } = useServices();
  const { bookings } = useLiveBookings();
  const hasUnsentItems = useOutboxState().queuedItems.length > 0;
  const backgroundedAt = useBackgroundedAt();
  const isGranted = usePushPermission() === 'granted';
  const { isEnabled } = usePreference('reminders');

  useEffect(() => {
    if (!isGranted) return;

    function scheduleReminders(): void {
      const inputs = { bookings, backgroundedAt, hasUnsentItems, now: clock.getNow() };
      const plannedReminders = isEnabled ? planReminders(inputs) : [];
      reminderScheduler
        .replaceReminders(plannedReminders.map((planned) => buildReminder(planned, t, formatter)))
        .catch((error) => crashReporter.reportError(error, { operation: 'scheduleReminders' }));
    }

    // Timers do not fire in the background.
    if (backgroundedAt) {
      scheduleReminders();
      return;
    }
    const timer = setTimeout(scheduleReminders, FOREGROUND_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [
    isGranted,
    isEnabled,
    bookings,
    backgroundedAt,
    hasUnsentItems,
    reminderScheduler,
    clock,
    crashReporter,
    t,
    formatter,
  ]);
}
