import { expect, openPreview, test } from './previewTest';

const settings = { city: 'manchester', screen: 'Settings' };

test('a prayer reminder with an offset becomes the next reminder', async ({ page }) => {
  await openPreview(page, settings);

  await page.getByRole('button', { name: 'Prayer reminders' }).click();
  await page.getByRole('switch', { name: 'Asr' }).click();
  await page.getByRole('radio', { name: '10 minutes before' }).click();

  await expect(page.getByText('Today at 13:46, for Asr').last()).toBeVisible();
});

test('an adhkar time survives a reload', async ({ page }) => {
  await openPreview(page, settings);
  await page.getByRole('switch', { name: 'Morning adhkar' }).click();
  await page.getByRole('button', { name: 'Morning adhkar time' }).click();
  await page.getByLabel('Morning adhkar time', { exact: true }).fill('05:45');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Morning adhkar time, 05:45' })).toBeVisible();
});

test('choosing Arabic mirrors the screen at once', async ({ page }) => {
  await openPreview(page, { screen: 'LanguageSetting' });

  await page.getByRole('radio', { name: 'العربية' }).click();

  const backButtonBox = await page.getByRole('button', { name: 'رجوع' }).boundingBox();
  expect(backButtonBox.x).toBeGreaterThan(page.viewportSize().width / 2);
});

test('erasing the data returns to first launch', async ({ page }) => {
  await openPreview(page, settings);

  await page.getByRole('button', { name: 'Erase my data' }).click();
  await page.getByRole('button', { name: 'Erase everything' }).click();

  await expect(page.getByRole('button', { name: 'Begin' })).toBeVisible();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});
