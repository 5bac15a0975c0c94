import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { findDua, getDuas } from '../../src/content';
import { expect, openPreview, test } from './previewTest';

const MAX_IMAGE_HEIGHT_PIXELS = 8192;
const SMALL_VIEWPORT = { width: 320, height: 568 };

async function downloadSharedFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path());
}

test('a reader finds a dua, saves it and sees it in Saved after a reload', async ({ page }) => {
  await openPreview(page, { screen: 'Tabs/Library' });

  await page.getByRole('searchbox').pressSequentially('duaa safar');
  await page.getByRole('button', { name: /^Setting out on a journey/ }).click();
  await page.getByRole('checkbox', { name: 'Save' }).click();
  await page.reload();
  await page.getByRole('button', { name: 'Saved' }).click();

  await expect(page.getByRole('checkbox', { name: /Setting out on a journey/ })).toBeChecked();
});

test('a new query shows its results from the top', async ({ page }) => {
  await openPreview(page, { screen: 'Tabs/Library' });
  const resultCount = page.getByRole('heading', { name: /^\d+ duas$/ });
  await page.getByRole('searchbox').fill('morning');
  await resultCount.hover();
  await page.mouse.wheel(0, 1500);
  await expect(resultCount).not.toBeInViewport();

  await page.getByRole('searchbox').fill('forgive');

  await expect(resultCount).toBeInViewport();
});

test('an unsaved dua stays in Saved until it is closed', async ({ page }) => {
  const savedItems = ['on-waking', 'when-it-rains'].map((duaId, savedAt) => ({ duaId, savedAt }));
  await openPreview(page, { screen: 'Tabs/Library', records: { savedItems } });
  await page.getByRole('button', { name: 'Saved' }).click();

  await page.getByRole('checkbox', { name: 'Save: On waking' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Saved' }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('expanding the note scrolls it into view', async ({ page }) => {
  await openPreview(page, { screen: 'DuaDetail?duaId=ayat-al-kursi' });

  await page.getByRole('button', { name: 'About this source' }).click();

  await expect(page.getByText(/not reviewed by a scholar/)).toBeInViewport({ ratio: 1 });
});

test('the list of names scrolls to the 99th', async ({ page }) => {
  await openPreview(page, { screen: 'Names' });
  await page.getByText('The Most Gracious').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('99', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('the shared text holds the Arabic', async ({ page }) => {
  await openPreview(page, { screen: 'ShareCard?duaId=on-waking' });

  const file = await downloadSharedFile(page, 'Share text');

  expect(file.toString()).toContain(findDua('on-waking').arabic);
});

test('the image of the longest dua is whole, opaque and within the height limit', async ({
  page,
}) => {
  const getLength = dua => dua.arabic.length + dua.translation.length;
  const [longestDua] = [...getDuas()].sort((first, second) => getLength(second) - getLength(first));
  await page.setViewportSize(SMALL_VIEWPORT);
  await openPreview(page, { screen: `ShareCard?duaId=${longestDua.id}` });

  const image = sharp(await downloadSharedFile(page, 'Share image'));

  const { width, height } = await image.metadata();
  const cardBox = await page.getByTestId('card-image').boundingBox();
  expect(height / width).toBeCloseTo(cardBox.height / cardBox.width, 1);
  expect(height).toBeLessThan(MAX_IMAGE_HEIGHT_PIXELS);
  expect((await image.stats()).isOpaque).toBe(true);
});

test('results keep up with fast typing that grows and shrinks the list', async ({ page }) => {
  await openPreview(page, { screen: 'Tabs/Library' });
  const searchBox = page.getByRole('searchbox');

  for (const query of ['morning', 'ayatul kursi', 'rain', 'duaa safar']) {
    await searchBox.clear();
    await searchBox.pressSequentially(query, { delay: 25 });
  }

  await expect(page.getByRole('button', { name: /^Setting out on a journey/ })).toBeInViewport();
});
