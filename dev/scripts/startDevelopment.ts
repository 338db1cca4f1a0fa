import { parseArgs } from 'node:util';
import { DEMO_PASSWORD } from '../demo/demoWorkers';
import { type DemoCompany, seedDemoCompany } from '../demo/seedDemoCompany';
import { connectDispatcher } from '../dispatcher/connection';
import { assertPortAvailable } from './ports';
import { runPackageCommand } from './processes';
import { runMain } from './runMain';
import { runWithEmulators } from './runWithEmulators';

const EXPO_PORT = 8081;

function printLogins({ company, workers }: DemoCompany): void {
  console.log(`
  App           http://localhost:${EXPO_PORT}
  Company code  ${company.code}
  Team leader   ${workers.mara.email}
  Worker        ${workers.deniz.email}
  Password      ${DEMO_PASSWORD}

  Dispatcher    npm run dispatcher -- --help
  Ctrl-C stops everything and discards the data.
`);
}

runMain(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const expoArgs = ['start', 'dev', `--port=${EXPO_PORT}`, values.lan ? '--lan' : '--localhost'];
  await assertPortAvailable(EXPO_PORT, 'Expo');

  return runWithEmulators(
    async (abortSignal) => {
      console.log('Seeding the demo company');
      printLogins(await seedDemoCompany(connectDispatcher()));
      return runPackageCommand('expo', expoArgs, abortSignal);
    },
    { shouldServeLan: values.lan },
  );
});
