// npm test                                  Jest, then Playwright
// npm test -- <Jest arguments>              only Jest
// npm test -- --browser <Playwright args>   only Playwright
import { findChromium } from './prerequisites';
import { runPackageCommand } from './processes';
import { runMain } from './runMain';
import { runWithEmulators } from './runWithEmulators';

runMain(async () => {
  const args = process.argv.slice(2);
  const isBrowserOnly = args[0] === '--browser';
  const shouldRunPlaywright = isBrowserOnly || args.length === 0;
  if (shouldRunPlaywright) process.env.CHROMIUM_PATH = findChromium();

  return runWithEmulators(async (abortSignal) => {
    const jestExitCode = isBrowserOnly ? 0 : await runPackageCommand('jest', args, abortSignal);
    const playwrightExitCode = shouldRunPlaywright
      ? await runPackageCommand('playwright', ['test', ...args.slice(1)], abortSignal)
      : 0;
    return jestExitCode || playwrightExitCode;
  });
});
