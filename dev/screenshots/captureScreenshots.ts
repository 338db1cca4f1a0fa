import { runWithChromium } from '../chromium/runWithChromium';
import { runMain } from '../scripts/runMain';
import { runWithEmulators } from '../scripts/runWithEmulators';
import { OUTPUT_DIRECTORY } from './captureState';
import { captureVariant } from './captureVariant';
import { VARIANTS } from './variants';

runMain(async () => {
  const findings: string[] = [];
  await runWithEmulators(() =>
    runWithChromium(async (preview) => {
      for (const variant of VARIANTS) findings.push(...(await captureVariant(preview, variant)));
    }),
  );

  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
  console.log([`${findings.length} accessibility findings`, ...findings].join('\n'));
  return findings.length > 0 ? 1 : 0;
});
