import * as fc from 'fast-check';
import {
  type Command,
  type OutboxSimulation,
  startOutboxSimulation,
  WORKER_IDS,
} from '@/tests/support/outbox/outboxSimulation';
import { FAULTS, type LabelledAction } from '@/tests/support/outbox/simulatedServer';
import { PROPERTY_PARAMETERS } from '@/tests/support/propertyParameters';

const mostlyFalseArbitrary = fc.constantFrom(false, false, false, true);

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({ type: fc.constant('enqueue'), isRefused: mostlyFalseArbitrary }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('advanceTime'),
      durationMs: fc.constantFrom(0, 100, 2000, 31_000, 200_000),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('injectFault'),
      fault: fc.constantFrom(...FAULTS),
      requestCount: fc.integer({ min: 1, max: 7 }),
    }),
  },
  fc.record({ type: fc.constant('setOnline'), isOnline: fc.boolean() }),
  fc.record({ type: fc.constant('setWriteFailure'), shouldFail: mostlyFalseArbitrary }),
  fc.record({ type: fc.constant('switchAccount'), workerId: fc.constantFrom(...WORKER_IDS) }),
  fc.constant({ type: 'restart' }),
  fc.constant({ type: 'foreground' }),
);

function getLabels(actions: LabelledAction[]): string[] {
  return actions.map((action) => action.label);
}

function assertSentOnlyByOwner({ server, enqueuedActions }: OutboxSimulation): void {
  expect(enqueuedActions).toEqual(expect.arrayContaining(server.requests));
}

function assertAtMostOneEffect({ server }: OutboxSimulation): void {
  const labels = getLabels(server.effects);
  expect(labels).toEqual([...new Set(labels)]);
}

async function assertNothingLost(simulation: OutboxSimulation): Promise<void> {
  const { queuedLabels, refusedLabels } = await simulation.readStoredLabels();
  expect([...getLabels(simulation.server.effects), ...refusedLabels, ...queuedLabels]).toEqual(
    expect.arrayContaining(getLabels(simulation.enqueuedActions)),
  );
}

function assertAppliedInOrder({ server, enqueuedActions }: OutboxSimulation): void {
  for (const workerId of WORKER_IDS) {
    const effects = server.effects.filter((effect) => effect.workerId === workerId);
    const expectedEffects = enqueuedActions.filter(
      (action) => action.workerId === workerId && !server.refusedLabels.has(action.label),
    );
    expect(effects).toEqual(expectedEffects.slice(0, effects.length));
  }
}

async function assertInvariants(simulation: OutboxSimulation): Promise<void> {
  assertSentOnlyByOwner(simulation);
  assertAtMostOneEffect(simulation);
  await assertNothingLost(simulation);
  assertAppliedInOrder(simulation);
}

async function assertSequence(commands: Command[]): Promise<void> {
  jest.clearAllTimers();
  const simulation = await startOutboxSimulation();
  for (const command of commands) await simulation.runCommand(command);
  await assertInvariants(simulation);

  await simulation.drainOutboxes();
  await assertInvariants(simulation);
  expect(await simulation.readStoredLabels()).toMatchObject({ queuedLabels: [] });
}

beforeEach(() => {
  jest.useFakeTimers();
  // A constant jitter makes a sequence reproducible from the seed.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('applies each item once, in order and as its owner, or keeps it visible', async () => {
  const sequenceArbitrary = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(sequenceArbitrary, (commands) => assertSequence(commands));

  await fc.assert(property, PROPERTY_PARAMETERS);
});
