import { Command } from 'commander';
import { addAbsenceCommands } from './commands/absenceCommands';
import { addAssignmentCommands } from './commands/assignmentCommands';
import type { CommandContext } from './commands/context';
import { addInvoiceCommand } from './commands/invoiceCommand';
import { addJobCommands } from './commands/jobCommands';
import { addWorkerCommands } from './commands/workerCommands';
import { assertEmulatorsRunning } from './connection';

export function createProgram(context: CommandContext): Command {
  const program = new Command('npm run dispatcher --')
    .description('Stand-in for the dispatch tool. Works only on the local Firebase emulators.')
    .showHelpAfterError('Add --help to see the usage.')
    .hook('preAction', () => assertEmulatorsRunning());
  addWorkerCommands(program, context);
  addJobCommands(program, context);
  addAssignmentCommands(program, context);
  addAbsenceCommands(program, context);
  addInvoiceCommand(program, context);
  return program;
}
