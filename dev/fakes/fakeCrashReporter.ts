import type { CrashReporter, ReportTags } from '@/services/device/types';

interface CrashReport {
  error: unknown;
  tags?: ReportTags;
}

export interface FakeCrashReporter extends CrashReporter {
  /** Oldest first. */
  reports: CrashReport[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: CrashReport[] = [];

  return {
    reports,
    reportError(error, tags) {
      reports.push({ error, tags });
    },
  };
}
