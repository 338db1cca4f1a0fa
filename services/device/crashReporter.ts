import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { redactMessage } from './redactMessage';
import type { CrashReporter, ReportTags } from './types';

interface CrashReporterOptions {
  /** Without a DSN, Sentry is not started and reports are dropped. */
  dsn: string | undefined;
  release: string;
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  delete event.user;
  delete event.request;
  // Sentry copies the properties of a thrown plain object into `extra`.
  delete event.extra;

  if (event.message) event.message = redactMessage(event.message);
  for (const exception of event.exception?.values ?? []) {
    if (exception.value) exception.value = redactMessage(exception.value);
  }
  return event;
}

function reportError(error: unknown, tags?: ReportTags): void {
  try {
    Sentry.captureException(error, { tags });
  } catch {
    // The caller is already handling an error, and there is nowhere else to report this one.
  }
}

/** Starts Sentry, whose default integrations report unhandled errors and promise rejections. */
export function createCrashReporter({ dsn, release }: CrashReporterOptions): CrashReporter {
  if (!dsn) return { reportError: () => undefined };

  Sentry.init({
    dsn,
    release,
    // The native SDKs store reports while Sentry is unreachable, and their own events bypass
    // `beforeSend`. Without them each report is one fetch request, dropped on failure.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and console text.
    maxBreadcrumbs: 0,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    beforeSend: removePersonalData,
  });
  return { reportError };
}
