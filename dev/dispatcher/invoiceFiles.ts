import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { TimeEntry } from '@/domain/documents';
import { getBreakMinutes, sumNetMinutes } from '@/domain/workedTimes';
import { stringify } from 'csv-stringify/sync';
import { formatCents, formatDateTime } from './formatting';
import type { JobReport } from './jobReport';

const HOURS_COLUMNS = [
  'Worker',
  'Start',
  'End',
  'Time zone',
  'Break minutes',
  'Net minutes',
  'Net hours',
  'Signed',
];
const AMOUNT_COLUMNS = ['Hourly rate', 'Amount'];

export interface InvoiceLine {
  workerName: string;
  entry: TimeEntry;
}

/** Computed from minutes, not rounded hours, and rounded half up once per line. */
function getAmountCents({ entry }: InvoiceLine, hourlyRateCents: number): number {
  return Math.round((entry.netMinutes * hourlyRateCents) / 60);
}

export function sumAmountCents(lines: InvoiceLine[], hourlyRateCents: number): number {
  return lines.reduce((total, line) => total + getAmountCents(line, hourlyRateCents), 0);
}

function formatHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}

function buildCsv(
  lines: InvoiceLine[],
  timeZone: string,
  hourlyRateCents: number | undefined,
): string {
  const rateCents = hourlyRateCents ?? 0;
  const rows = lines.map((line) => ({
    Worker: line.workerName,
    Start: formatDateTime(line.entry.start, timeZone),
    End: formatDateTime(line.entry.end, timeZone),
    'Time zone': timeZone,
    'Break minutes': getBreakMinutes(line.entry),
    'Net minutes': line.entry.netMinutes,
    'Net hours': formatHours(line.entry.netMinutes),
    Signed: line.entry.signatureId ? 'yes' : 'no',
    'Hourly rate': formatCents(rateCents),
    Amount: formatCents(getAmountCents(line, rateCents)),
  }));
  const totalMinutes = sumNetMinutes(lines.map(({ entry }) => entry));
  const totalRow = {
    Worker: 'Total',
    'Net minutes': totalMinutes,
    'Net hours': formatHours(totalMinutes),
    Amount: formatCents(sumAmountCents(lines, rateCents)),
  };
  return stringify([...rows, totalRow], {
    columns: hourlyRateCents === undefined ? HOURS_COLUMNS : [...HOURS_COLUMNS, ...AMOUNT_COLUMNS],
    header: true,
    // Without a byte order mark, Excel misreads accented names.
    bom: true,
    escape_formulas: true,
  });
}

/** Writes into a new, uniquely named directory below `outputDirectory`, and returns its path. */
export async function writeInvoiceFiles(
  outputDirectory: string,
  { job, timeZone, signatures }: JobReport,
  lines: InvoiceLine[],
  hourlyRateCents: number | undefined,
): Promise<string> {
  await mkdir(outputDirectory, { recursive: true });
  const directory = await mkdtemp(path.join(outputDirectory, `${job.id}-`));
  try {
    await writeFile(
      path.join(directory, 'invoice.csv'),
      buildCsv(lines, timeZone, hourlyRateCents),
    );
    for (const signature of signatures) {
      if (!lines.some(({ entry }) => entry.signatureId === signature.id)) continue;
      await writeFile(path.join(directory, `signature-${signature.id}.svg`), signature.strokesSvg);
    }
    return directory;
  } catch (error) {
    await rm(directory, { recursive: true });
    throw error;
  }
}
