import { listBundleViolations, type Bundle } from './bundleViolations';

function buildBundle(sources: Bundle['sources'], content = ''): Bundle {
  return {
    name: 'android',
    content: Buffer.from(content),
    sources: [{ path: 'domain/jobs.ts', code: '' }, ...sources],
  };
}

it.each(['harbour.example', 'harbour-demo', 'demo-staff-dispatch'])(
  'reports the value %s',
  (value) => {
    const bundle = buildBundle([], `before${value}after`);

    expect(listBundleViolations(bundle)).toEqual([`The android bundle contains "${value}"`]);
  },
);

it.each(['dev/fakes/emitter.ts', 'tests/support/resolver.js', 'domain/jobs.test.ts'])(
  'reports the source %s',
  (path) => {
    const bundle = buildBundle([{ path, code: '' }]);

    expect(listBundleViolations(bundle)).toEqual([`The android bundle includes ${path}`]);
  },
);

it.each(['connectAuthEmulator', 'FIRESTORE_EMULATOR_HOST', '10.0.2.2', 'createFakeCalendar'])(
  'reports %s in a production source',
  (code) => {
    const bundle = buildBundle([{ path: 'index.ts', code }]);

    expect(listBundleViolations(bundle)).toEqual([
      `The android bundle contains "${code}" from index.ts`,
    ]);
  },
);

it("accepts a library's own emulator support", () => {
  const source = { path: 'node_modules/@firebase/auth/index.js', code: 'connectAuthEmulator' };

  expect(listBundleViolations(buildBundle([source]))).toEqual([]);
});

it('throws when the source paths have an unexpected form', () => {
  const bundle = { ...buildBundle([]), sources: [{ path: '/build/domain/jobs.ts', code: '' }] };

  expect(() => listBundleViolations(bundle)).toThrow('not relative to the repository');
});
