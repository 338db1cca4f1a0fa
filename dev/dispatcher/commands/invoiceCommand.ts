import { sumNetMinutes } from '@/domain/workedTimes';
import type { Command } from 'commander';
import { formatCents, formatDuration } from '../formatting';
import { parseCents } from '../input';
import { sumAmountCents } from '../invoiceFiles';
import { createInvoice } from '../invoices';
import type { CommandContext } from './context';

interface InvoiceCommandOptions {
  hourlyRate?: number;
  outputDirectory: string;
}

export function addInvoiceCommand(program: Command, { dispatcher, print }: CommandContext): void {
  program
    .command('create-invoice <jobId>')
    .description('write unbilled hours as CSV, lock them and complete the job')
    .option('--hourly-rate <amount>', 'adds amounts, such as 24.50', (text) =>
      parseCents(text, 'hourly rate'),
    )
    .option('--output-directory <path>', 'where invoices are written', 'invoices')
    .action(async (jobId: string, options: InvoiceCommandOptions) => {
      const { hourlyRate: hourlyRateCents, outputDirectory } = options;
      const { directory, lines, omissions } = await createInvoice(dispatcher, jobId, {
        outputDirectory,
        hourlyRateCents,
      });

      for (const { workerName, reason } of omissions)
        print(`Not billed: ${workerName} (${reason})`);
      if (!directory) {
        print(`Job ${jobId} has no unbilled hours; no invoice was written`);
        return;
      }
      print(`Billed ${formatDuration(sumNetMinutes(lines.map(({ entry }) => entry)))}`);
      if (hourlyRateCents !== undefined)
        print(`Total ${formatCents(sumAmountCents(lines, hourlyRateCents))}`);
      print(`Wrote ${directory}`);
    });
}
