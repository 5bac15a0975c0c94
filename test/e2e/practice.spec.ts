import { expect, openPreview, test } from './previewTest';

const getCounter = page => page.getByRole('button', { name: /^Count,/ });
const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).last().click();

test('a program is counted to its completion, which the tab then shows', async ({ page }) => {
  await openPreview(page, { screen: 'Tabs/Programs' });
  await clickButton(page, /^On waking/);
  await clickButton(page, 'Begin');

  await getCounter(page).click();
  await expect(page.getByText('Step 2 of 2', { exact: true })).toBeVisible();
  await clickButton(page, 'Skip and finish');
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^On waking, Completed at 13:2/ })).toBeVisible();
});

test('each step opens at its top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { screen: 'Program?programId=morning' });
  await clickButton(page, 'Begin');
  await page.getByText(/2:255/).scrollIntoViewIfNeeded();

  await clickButton(page, 'Skip this step');

  await expect(page.getByRole('heading', { name: /Ikhlas/ })).toBeInViewport();
});

for (const { language, begin, startX, endX, expected } of [
  { language: 'en', begin: 'Begin', startX: 300, endX: 100, expected: /^Step 2 of/ },
  { language: 'ar', begin: 'ابدأ', startX: 100, endX: 300, expected: /^الذكر 2 من/ },
]) {
  test(`a swipe along the reading direction opens the next step (${language})`, async ({
    page,
  }) => {
    await openPreview(page, { screen: 'Program?programId=morning', language });
    await clickButton(page, begin);

    await page.mouse.move(startX, 300);
    await page.mouse.down();
    await page.mouse.move(endX, 300, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByText(expected)).toBeVisible();
  });
}

test('revealing the words moves none of them', async ({ page }) => {
  await openPreview(page, { screen: 'Memorize?duaId=on-waking' });
  await clickButton(page, 'Hide the Arabic');
  await page.evaluate(() => document.fonts.ready);
  const words = page.getByRole('group').locator('> div');
  const readBoxes = async () => Promise.all((await words.all()).map(word => word.boundingBox()));
  const boxes = await readBoxes();

  await clickButton(page, 'Next word');
  await clickButton(page, 'Reveal all');

  expect(boxes).toHaveLength(9);
  expect(await readBoxes()).toEqual(boxes);
});

test('the longest dua keeps the next word and the controls in view', async ({ page }) => {
  await openPreview(page, { screen: 'Memorize?duaId=end-of-al-imran' });
  await clickButton(page, 'Hide the Arabic');

  await page.getByRole('button', { name: 'Next word' }).click({ clickCount: 60 });

  await expect(page.getByText(/^60 of \d+ words/)).toBeVisible();
  await expect(
    page.getByRole('group').locator('> div', { hasNotText: '۝' }).nth(60),
  ).toBeInViewport();
  await expect(getCounter(page)).toBeInViewport();
});

test('the tasbeeh counts 100 fast taps anywhere and forgets them on reload', async ({ page }) => {
  await openPreview(page, { screen: 'Tasbeeh' });

  await getCounter(page).click({ clickCount: 50 });
  await page.getByText('Glory be to Allah.').click({ clickCount: 25 });
  await page.mouse.click(8, 600, { clickCount: 25 });
  await expect(getCounter(page)).toHaveAccessibleName('Count, 100, Round 4 · 1 of 33');
  await page.reload();

  await expect(getCounter(page)).toHaveAccessibleName('Count, 0 of 33');
});

for (const { language, open, close } of [
  { language: 'en', open: 'Tasbeeh', close: 'Close' },
  { language: 'ar', open: 'المسبحة', close: 'إغلاق' },
]) {
  test(`the tasbeeh opens with its selected chip in view (${language})`, async ({ page }) => {
    const selectedChip = page.getByRole('radio', { checked: true });
    await openPreview(page, { screen: 'Tasbeeh', language });
    await expect(selectedChip).toBeInViewport({ ratio: 1 });
    await page.getByRole('radio').nth(6).click();
    await clickButton(page, close);

    await clickButton(page, open);

    await expect(selectedChip).toBeInViewport({ ratio: 1 });
  });
}
