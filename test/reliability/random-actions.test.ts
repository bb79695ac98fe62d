import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { FAULT_MODES, runWithFault } from '../support/sql-faults';
import { readStoreRecords } from '../support/store-records';
import { assertHistoryUnchanged, assertInvariants } from './invariants';
import { ACTIONS, UNAVAILABLE } from './random-actions';
import { SimulatedApp } from './simulated-app';

/** For a longer search: `MODEL_SEED=7 MODEL_RUNS=500 npx jest random-actions --testTimeout 900000`. */
const SEED = Number(process.env.MODEL_SEED ?? 2027);
const RUN_COUNT = Number(process.env.MODEL_RUNS ?? 46);
const MAX_STEP_COUNT = 130;

const faultArbitrary = fc.record({
  statementIndex: fc.nat(4),
  // After a failed rollback, a fresh load on the same connection would see the uncommitted rows.
  mode: fc.constantFrom(...FAULT_MODES.filter((mode) => mode !== 'rollback fails')),
});

function createStepArbitrary(name: string) {
  const noFault = fc.constant(null);
  return fc.record({
    name: fc.constant(name),
    input: fc.record(ACTIONS[name].input),
    // The start-up tests cover a restart that fails.
    fault:
      name === 'restart' ? noFault : fc.oneof({ weight: 15, arbitrary: noFault }, faultArbitrary),
  });
}

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
    weight,
    arbitrary: createStepArbitrary(name),
  })),
);

/** Starts with two events, whose plans usually overlap. */
const stepsArbitrary = fc
  .tuple(
    fc.array(createStepArbitrary('createEvent'), { minLength: 2, maxLength: 2 }),
    fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' }),
  )
  .map((stepLists) => stepLists.flat());

/** Resolves to true when the action ran to its end. */
async function runStep(app: SimulatedApp, { name, input, fault }): Promise<boolean> {
  const { run, isPlanChange } = ACTIONS[name];
  const recordsBefore = readStoreRecords(app.stores);
  let result: unknown;
  const runAction = async () => (result = await run(app, input));
  let error: unknown = null;
  if (fault) error = await runWithFault(app.connection, fault, runAction);
  else await runAction();
  if (result === UNAVAILABLE) return false;

  const recordsAfter = readStoreRecords(app.stores);
  if (error) assert.deepEqual(recordsAfter, recordsBefore);
  if (typeof result === 'function')
    app.offeredUndos.unshift({ undo: result, recordsBefore, recordsAfter });
  if (isPlanChange) assertHistoryUnchanged(recordsBefore, recordsAfter, app.actualToday);
  await assertInvariants(app, recordsAfter);
  return error === null;
}

test('keeps every invariant through thousands of random actions, restarts and clock changes', async () => {
  const completedNames: string[] = [];

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      setTimeZone('UTC');
      const app = await SimulatedApp.open();
      for (const step of steps) if (await runStep(app, step)) completedNames.push(step.name);
    }),
    { seed: SEED, numRuns: RUN_COUNT, unbiased: true },
  );

  expect(completedNames.length).toBeGreaterThan(2000);
  expect(new Set(completedNames)).toEqual(new Set(Object.keys(ACTIONS)));
});
