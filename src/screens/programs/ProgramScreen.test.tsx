import { fireEvent, screen } from '@testing-library/react-native';
import { countRenders, getCounter, tapCounter } from '../../../test/counterQueries';
import { press, renderApp, settle } from '../../../test/renderApp';
import { findDua, getProgram } from '../../content';

const NOW = '2027-01-11T13:24:00Z';
const morning = getProgram('morning');
const hundredIndex = morning.steps.findIndex(step => step.count === 100);

function openProgram({ now = NOW, ...run } = {}, scenario = {}) {
  const storedRun = {
    programId: 'morning',
    stepIndex: 0,
    count: 0,
    updatedAt: Date.parse(now),
    completedAt: null,
    ...run,
  };
  return renderApp({
    now,
    link: `Program?programId=${storedRun.programId}`,
    programRuns: [storedRun],
    ...scenario,
  });
}

async function continueProgram(run) {
  const app = await openProgram(run);
  await press('Continue');
  return app;
}

const getStepLabel = step => screen.getByText(new RegExp(`^Step ${step} of`));

describe('the intro note', () => {
  test('comes first, with the screen kept awake', async () => {
    const { services } = await openProgram({}, { programRuns: [] });

    expect(screen.getByText(morning.introNote.split('\n\n')[0])).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
    expect(services.screenWakeLock.isAwake).toBe(true);
  });

  test('Start again discards a run in progress', async () => {
    await openProgram({ stepIndex: 3, count: 1 });

    await press('Start again');

    expect(getStepLabel(1)).toBeOnTheScreen();
  });

  test.each([
    ['from an earlier day', { stepIndex: 3, updatedAt: Date.parse('2027-01-10T08:00:00Z') }],
    ['beyond the last step', { stepIndex: 400, count: 2 }],
  ])('a run %s starts again', async (_, run) => {
    await openProgram(run);

    await press('Begin');

    expect(getStepLabel(1)).toBeOnTheScreen();
  });

  test('a pressed reminder replaces the open program with its own intro note', async () => {
    const { services } = await continueProgram({ stepIndex: 3 });

    await settle(() => services.reminderScheduler.pressNotification('Program?programId=evening'));

    expect(screen.getByText('Evening adhkar')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });

  test('returns when the app is reopened on a step a day later', async () => {
    const app = await continueProgram({ stepIndex: 3 });

    await app.reopenAfter(() => app.services.clock.setNow(Date.parse('2027-01-12T08:00:00Z')));

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });

  test('an unknown program id shows the not-found state', async () => {
    await openProgram({ programId: 'unknown' });

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });
});

describe('a step', () => {
  test('shows its title, text, grade and source', async () => {
    await continueProgram({ stepIndex: 1 });
    const dua = findDua(morning.steps[1].duaId);

    expect(screen.getByRole('heading', { name: dua.title })).toBeOnTheScreen();
    expect(screen.getByText(dua.arabic)).toBeOnTheScreen();
    expect(screen.getByText(dua.translation)).toBeOnTheScreen();
    expect(screen.getAllByText(/^Qur.an/)).toHaveLength(2);
  });

  test('advances at its count with the success haptic, in a new scroll view', async () => {
    const { services } = await continueProgram({ stepIndex: 1 });
    const scrollView = screen.getByTestId('step-text');

    await tapCounter(3);

    expect(getStepLabel(3)).toBeOnTheScreen();
    expect(services.haptics.triggered).toEqual(['tick', 'tick', 'success']);
    expect(scrollView).not.toBeOnTheScreen();
  });

  test('taps that overshoot it do not count toward the next step until there is a pause', async () => {
    await continueProgram({ stepIndex: 1 });

    await tapCounter(20);
    await settle();
    await tapCounter();

    expect(getStepLabel(3)).toBeOnTheScreen();
    expect(getCounter()).toHaveAccessibleName('Count, 1 of 3');
  });

  test('100 fast taps on a step of 100 count 100', async () => {
    const { services } = await continueProgram({ stepIndex: hundredIndex });

    await tapCounter(100);

    expect(services.haptics.triggered).toEqual([...Array(99).fill('tick'), 'success']);
  });

  test('a tap renders only the counter', async () => {
    await continueProgram({ stepIndex: hundredIndex });

    const renders = await countRenders(tapCounter);

    expect(renders.inCounter).toBeGreaterThan(0);
    expect(renders.outsideCounter).toBe(0);
  });

  test('undo after an accidental skip restores the count', async () => {
    await continueProgram({ stepIndex: 1, count: 2 });

    await press('Skip this step');
    expect(getStepLabel(3)).toBeOnTheScreen();
    await press('Undo');

    expect(getStepLabel(2)).toBeOnTheScreen();
    expect(getCounter()).toHaveAccessibleName('Count, 2 of 3');
  });

  test('back leads to the previous step, and from the first to the intro note', async () => {
    await continueProgram({ stepIndex: 1 });

    await press('Previous step');
    await press('Back to the note');

    expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
  });

  test('step and count survive a restart', async () => {
    const app = await continueProgram({ stepIndex: 1 });
    await press('Skip this step');
    await tapCounter(2);

    await app.restart(
      () => (app.services.reminderScheduler.launchLink = 'Program?programId=morning'),
    );
    await press('Continue');

    expect(getStepLabel(3)).toBeOnTheScreen();
    expect(getCounter()).toHaveAccessibleName('Count, 2 of 3');
  });

  test.each(['sleep', 'morning'])(
    '%s continues across midnight while it is open',
    async programId => {
      const app = await continueProgram({
        programId,
        stepIndex: 1,
        count: 1,
        now: '2027-01-11T23:59:00Z',
      });

      await app.setNow('2027-01-12T00:01:00Z');
      await tapCounter();

      expect(getCounter()).toHaveAccessibleName('Count, 2 of 3');
    },
  );

  test('the header action opens the reading options', async () => {
    await continueProgram({ stepIndex: 1 });

    await press('Reading options');

    expect(screen.getByRole('heading', { name: 'Reading options' })).toBeOnTheScreen();
  });
});

describe('the completion', () => {
  const lastCount = { stepIndex: morning.steps.length - 1, count: morning.steps.at(-1).count - 1 };

  test('is shown and stored after the last count', async () => {
    const app = await continueProgram(lastCount);

    await tapCounter();

    expect(screen.getByRole('heading', { name: 'May Allah accept it' })).toBeOnTheScreen();
    expect(app.readRecord('programRuns')).toMatchObject([{ completedAt: Date.parse(NOW) }]);
  });

  test('is not closed by an overshooting tap, only by one after a pause', async () => {
    await continueProgram(lastCount);
    await tapCounter();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    await settle();
    await press('Done');

    expect(screen.queryByText('May Allah accept it')).toBeNull();
  });

  test('can be undone', async () => {
    const app = await continueProgram(lastCount);
    await tapCounter();
    await settle();

    await press('Back to the last step');

    expect(getCounter()).toHaveAccessibleName(new RegExp(`^Count, ${lastCount.count} of`));
    expect(app.readRecord('programRuns')).toMatchObject([{ completedAt: null }]);
  });
});
