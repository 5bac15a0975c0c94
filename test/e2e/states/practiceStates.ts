import { clickControl, type PreviewState } from './PreviewState';

const morningInstant = Date.parse('2027-01-11T07:40:00Z');
const run = { stepIndex: 0, count: 0, updatedAt: morningInstant, completedAt: null };
const runRecords = {
  programRuns: [
    { ...run, programId: 'morning', completedAt: morningInstant },
    { ...run, programId: 'evening', stepIndex: 10, count: 2 },
  ],
};

function createProgramQuery(programId: string) {
  return { screen: `Program?programId=${programId}`, records: runRecords };
}

function createMemorizeQuery(duaId: string, progress = {}) {
  const entry = { duaId, repetitions: 3, target: 7, hiddenLayers: [], lastPos: 0, updatedAt: 0 };
  return { screen: `Memorize?duaId=${duaId}`, records: { progress: [{ ...entry, ...progress }] } };
}

/** Chooses the chip at `chipIndex`, taps the counter, then clicks the control named by `key`. */
function countTasbeeh(
  chipIndex: number,
  clickCount: number,
  key?: string,
): PreviewState['prepare'] {
  return async (page, t) => {
    await page.getByRole('radio').nth(chipIndex).click();
    await page.getByLabel(t('tasbeeh.counter.label', { value: '0' })).click({ clickCount });
    if (key) {
      await clickControl(page, t(key));
    }
  };
}

const tasbeeh = { screen: 'Tasbeeh' };

export const practiceStates: PreviewState[] = [
  { name: 'programs', query: { screen: 'Tabs/Programs' } },
  { name: 'programs-with-runs', query: { screen: 'Tabs/Programs', records: runRecords } },
  { name: 'program-intro', query: createProgramQuery('sleep') },
  { name: 'program-intro-in-progress', query: createProgramQuery('evening') },
  { name: 'program-intro-completed', query: createProgramQuery('morning') },
  {
    name: 'program-step',
    query: createProgramQuery('evening'),
    prepare: (page, t) => clickControl(page, t('common.continue')),
  },
  {
    name: 'program-completion',
    query: createProgramQuery('waking'),
    async prepare(page, t) {
      await clickControl(page, t('programs.begin'));
      await clickControl(page, t('programs.skip'));
      await clickControl(page, t('programs.finish'));
    },
  },
  { name: 'memorize', query: createMemorizeQuery('on-waking', { repetitions: 0 }) },
  {
    name: 'memorize-arabic-hidden',
    query: createMemorizeQuery('on-waking', { hiddenLayers: ['arabic', 'translit'], lastPos: 4 }),
  },
  {
    name: 'memorize-translation-hidden',
    query: createMemorizeQuery('on-waking', {
      hiddenLayers: ['translation'],
      lastPos: 6,
      repetitions: 8,
    }),
  },
  {
    name: 'memorize-longest',
    query: createMemorizeQuery('end-of-al-imran', { hiddenLayers: ['arabic'], lastPos: 90 }),
  },
  {
    name: 'memorize-reset',
    query: createMemorizeQuery('on-waking'),
    prepare: (page, t) => clickControl(page, t('memorize.reset')),
  },
  { name: 'tasbeeh', query: tasbeeh, prepare: countTasbeeh(1, 20) },
  { name: 'tasbeeh-target-met', query: tasbeeh, prepare: countTasbeeh(1, 33) },
  { name: 'tasbeeh-long-dhikr', query: tasbeeh, prepare: countTasbeeh(6, 40) },
  { name: 'tasbeeh-second-round', query: tasbeeh, prepare: countTasbeeh(8, 5) },
  { name: 'tasbeeh-free', query: tasbeeh, prepare: countTasbeeh(0, 12) },
  { name: 'tasbeeh-reset', query: tasbeeh, prepare: countTasbeeh(1, 20, 'tasbeeh.reset') },
];
