import { createScenario } from '../../test/createScenario';
import { getRuntime } from './getRuntime';
import { countRunRepetition, selectRun, updateRun } from './programRuns';

const program = {
  id: 'morning',
  steps: [
    { duaId: 'first', count: 2 },
    { duaId: 'last', count: 3 },
  ],
};

async function createRuntime(position = {}) {
  const run = {
    programId: 'morning',
    stepIndex: 0,
    count: 0,
    updatedAt: 0,
    completedAt: null,
    ...position,
  };
  const runtime = getRuntime(createScenario({ programRuns: [run] }));
  await runtime.records.programRuns.synchronize();
  return runtime;
}

const getRun = runtime => selectRun(runtime.records.programRuns.getValue(), program);

test('five taps on a last step of 3 stop at 3 and complete once', async () => {
  const runtime = await createRuntime({ stepIndex: 1 });

  const results = Array.from({ length: 5 }, () => countRunRepetition(runtime, program));

  expect(results).toEqual([false, false, true, false, false]);
  expect(runtime.services.haptics.triggered).toEqual(['tick', 'tick', 'success']);
  expect(getRun(runtime).completedAt).toBe(runtime.services.clock.now());
});

test('undo retraces every count from the completion to the start', async () => {
  const runtime = await createRuntime();
  Array.from({ length: 5 }, () => countRunRepetition(runtime, program));

  const positions = Array.from({ length: 6 }, () => {
    updateRun(runtime, program, 'undo');
    return `${getRun(runtime).stepIndex}:${getRun(runtime).count}`;
  });

  expect(positions).toEqual(['1:2', '1:1', '1:0', '0:1', '0:0', '0:0']);
});

test('undo with no stored history returns to the last count of the previous step', async () => {
  const runtime = await createRuntime({ stepIndex: 1 });

  updateRun(runtime, program, 'undo');

  expect(getRun(runtime)).toMatchObject({ stepIndex: 0, count: 1 });
});

test('undo after back restores the step and its count', async () => {
  const runtime = await createRuntime({ stepIndex: 1, count: 2 });

  updateRun(runtime, program, 'back');
  updateRun(runtime, program, 'undo');

  expect(getRun(runtime)).toMatchObject({ stepIndex: 1, count: 2 });
});

test.each([
  [
    { stepIndex: 1, count: 99 },
    { stepIndex: 1, count: 2 },
  ],
  [
    { stepIndex: 2, count: 1 },
    { stepIndex: 0, count: 0 },
  ],
  [{ undoStack: [{ stepIndex: 0, count: 99 }] }, { undoStack: [{ stepIndex: 0, count: 1 }] }],
])('the stored position %j is read as %j', async (position, expected) => {
  expect(getRun(await createRuntime(position))).toMatchObject(expected);
});
