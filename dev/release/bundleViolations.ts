import { DEMO_PASSWORD } from '../demo/demoWorkers';
import { FAKE_PUSH_COLLECTION, PROJECT_ID } from '../emulatorSettings';

const DEVELOPMENT_VALUES = ['harbour.example', DEMO_PASSWORD, PROJECT_ID, FAKE_PUSH_COLLECTION];
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests)\/|\.test\.tsx?$/;
// Applied only to this repository's sources, because the libraries contain these words themselves.
const DEVELOPMENT_CODE_PATTERN =
  /createFake\w+|connect\w+Emulator|\w+_EMULATOR_HOST|localhost|127\.0\.0\.1|10\.0\.2\.2/g;

interface BundledSource {
  /** Relative to the repository, with forward slashes. */
  path: string;
  code: string;
}

export interface Bundle {
  name: string;
  /** JavaScript or Hermes bytecode. Both store ASCII strings verbatim. */
  content: Buffer;
  sources: BundledSource[];
}

function listSourceViolations({ path, code }: BundledSource): string[] {
  if (DEVELOPMENT_PATH_PATTERN.test(path)) return [`includes ${path}`];

  const matches = new Set(code.match(DEVELOPMENT_CODE_PATTERN));
  return [...matches].map((match) => `contains "${match}" from ${path}`);
}

export function listBundleViolations({ name, content, sources }: Bundle): string[] {
  const ownSources = sources.filter((source) => !source.path.includes('node_modules/'));
  // Every bundle includes domain/, so its absence means that no path check could match.
  if (!ownSources.some((source) => source.path.startsWith('domain/'))) {
    throw new Error(`The source paths of the ${name} bundle are not relative to the repository`);
  }

  const leakedValues = DEVELOPMENT_VALUES.filter((value) => content.includes(value));
  return [
    ...leakedValues.map((value) => `contains "${value}"`),
    ...ownSources.flatMap(listSourceViolations),
  ].map((violation) => `The ${name} bundle ${violation}`);
}
