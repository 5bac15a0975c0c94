import { expect, openPreview, test } from './previewTest';

test('the Qibla opens from Today, finds the direction and closes', async ({ page }) => {
  await openPreview(page, { city: 'newYork', heading: 71 });

  await page.getByRole('button', { name: 'Qibla' }).click();
  await expect(page.getByRole('heading', { name: 'Near the Qibla direction' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(5);
});

test('east is to the right of west in Arabic', async ({ page }) => {
  await openPreview(page, { city: 'manchester', screen: 'Qibla', heading: 'none', language: 'ar' });

  const east = await page.getByText('شرق', { exact: true }).boundingBox();
  const west = await page.getByText('غرب', { exact: true }).boundingBox();

  expect(east.x - west.x).toBeGreaterThan(150);
});

test('the timetable opens at today and returns there from another month', async ({ page }) => {
  await openPreview(page, { city: 'manchester', now: '2027-01-25T13:24:00Z' });
  const todayRow = page.getByRole('group', { name: /^Today, Mon 25 January/ });

  await page.getByRole('button', { name: 'open the month’s timetable' }).click();
  await expect(todayRow).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Next month' }).click();
  await expect(page.getByRole('group', { name: /^Mon 1 February/ })).toBeInViewport();
  await page.getByRole('button', { name: 'This month' }).click();

  await expect(todayRow).toBeInViewport({ ratio: 1 });
});

test('the timetable scrolls to today once the travel notice is answered', async ({ page }) => {
  await openPreview(page, { city: 'london', tz: 'Asia/Dubai', screen: 'Timetable' });

  await page.getByRole('button', { name: 'Keep city' }).click();

  await expect(page.getByRole('group', { name: /^Today/ })).toBeInViewport({ ratio: 1 });
});

test('every time fits its column at 320 points with the largest text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, {
    city: 'tromso',
    screen: 'Timetable',
    now: '2027-06-21T10:00:00Z',
    settings: { textSize: 'largest' },
  });
  const cells = page.getByRole('group').getByText(/^\d\d:\d\d\*?$/);
  await expect(cells).toHaveCount(180);
  await page.evaluate('document.fonts.ready');

  const overflowingTimes = await cells.evaluateAll(elements =>
    elements
      .filter(
        cell =>
          cell.scrollWidth > cell.clientWidth ||
          cell.clientHeight >= 2 * parseFloat(cell.style.lineHeight),
      )
      .map(cell => cell.textContent),
  );

  expect(overflowingTimes).toEqual([]);
});
