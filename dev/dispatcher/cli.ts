import { runMain } from '../scripts/runMain';
import { connectDispatcher } from './connection';
import { createProgram } from './program';

runMain(async () => {
  await createProgram({ dispatcher: connectDispatcher(), print: console.log }).parseAsync();
});
