import { listBundleViolations } from '../release/bundleViolations';
import { listPermissionViolations } from '../release/permissionViolations';
import {
  buildAppBundles,
  buildFunctionsBundle,
  CAN_COMPILE_BYTECODE,
  introspectConfig,
} from '../release/releaseArtifacts';
import { applyOfflineEnvironment } from './processes';
import { runMain } from './runMain';

const BYTES_PER_MEGABYTE = 1_000_000;

runMain(async () => {
  applyOfflineEnvironment();

  const appFormat = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  console.log(`Building the production app (${appFormat}) and functions`);
  const bundles = [...(await buildAppBundles()), await buildFunctionsBundle()];
  for (const { name, content, sources } of bundles) {
    const megabytes = (content.length / BYTES_PER_MEGABYTE).toFixed(2);
    console.log(`  ${name}: ${megabytes} MB, ${sources.length} modules`);
  }

  const violations = [
    ...bundles.flatMap(listBundleViolations),
    ...listPermissionViolations(await introspectConfig()),
  ];
  if (violations.length > 0) {
    throw new Error(['The release check failed:', ...violations].join('\n  '));
  }
  console.log('The release has no development code and no permission outside the allowlist.');
});
