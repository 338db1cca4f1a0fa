import { createSerialRunner } from './serialRunner';

it('starts a task only after the previous one has settled', async () => {
  const runSerially = createSerialRunner();
  const steps: string[] = [];
  async function runTask(name: string): Promise<void> {
    steps.push(`start ${name}`);
    await Promise.resolve();
    steps.push(`end ${name}`);
  }

  await Promise.all([runSerially(() => runTask('a')), runSerially(() => runTask('b'))]);

  expect(steps).toEqual(['start a', 'end a', 'start b', 'end b']);
});

it('rejects only the task that failed', async () => {
  const runSerially = createSerialRunner();

  const failedResult = runSerially(() => Promise.reject(new Error('Task failed')));
  const nextResult = runSerially(() => Promise.resolve('value'));

  await expect(failedResult).rejects.toThrow('Task failed');
  await expect(nextResult).resolves.toBe('value');
});
