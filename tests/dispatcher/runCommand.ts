import { dispatcher } from '../support/isolatedProject';
import { createProgram } from '@/dev/dispatcher/program';

/** Runs a dispatcher command in-process and returns its output. */
export async function runCommand(...args: string[]): Promise<string> {
  const lines: string[] = [];
  const program = createProgram({ dispatcher, print: (text) => lines.push(text) });
  for (const command of [program, ...program.commands]) command.exitOverride();
  await program.parseAsync(args, { from: 'user' });
  return lines.join('\n');
}
