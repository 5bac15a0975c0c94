import { expect, openPreview, test } from './previewTest';

test('a newcomer with no parameters allows location and sees the times', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');

  await app.getByRole('button', { name: 'Begin' }).click();
  await app.getByRole('button', { name: 'Skip' }).click();
  await app.getByRole('button', { name: 'Continue' }).click();
  await app.getByRole('button', { name: 'Allow location' }).click();

  await expect(app.getByRole('checkbox')).toHaveCount(5);
});

test('first launch leads to the times of a chosen city', async ({ page }) => {
  await openPreview(page, { tz: 'Asia/Riyadh' });

  await page.getByRole('button', { name: 'Begin' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('radio', { name: 'Umm al-Qura' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Choose city' }).click();
  await page.getByRole('searchbox').fill('مكة');
  await page.getByRole('button', { name: 'Mecca, Saudi Arabia' }).click();

  await expect(page.getByRole('checkbox', { name: /^Dhuhr, 12:2[89]/ })).toBeVisible();
});

test('a prayed mark survives a reload', async ({ page }) => {
  await openPreview(page, { city: 'manchester' });
  await page.getByRole('checkbox', { name: /^Dhuhr/ }).click();

  await page.reload();

  await expect(page.getByRole('checkbox', { name: /^Dhuhr/ })).toBeChecked();
});

test('dragging the prayer sheet down closes it', async ({ page }) => {
  await openPreview(page, { city: 'manchester' });
  await page.getByRole('button', { name: 'Asr details' }).click();
  const subtitle = page.getByText('Hanafi school');

  await subtitle.hover();
  await page.mouse.down();
  await page.mouse.move(100, 700, { steps: 20 });
  await page.mouse.up();

  await expect(subtitle).toBeHidden();
});

test('a double tap opens the location sheet and leaves it open', async ({ page }) => {
  await openPreview(page, { city: 'manchester' });

  await page.getByRole('button', { name: /^Manchester/ }).dblclick({ delay: 40 });
  await page.getByRole('button', { name: /^Choose city/ }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});
