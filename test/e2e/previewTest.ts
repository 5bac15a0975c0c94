import { expect, test as baseTest, type Page } from '@playwright/test';

/** Preview query parameters (docs/preview.md). An object is sent as JSON. */
export type PreviewQuery = Record<string, string | number | object>;

const DEFAULT_NOW = '2027-01-11T13:24:00Z';

export async function openPreview(page: Page, query: PreviewQuery = {}) {
  const entries = Object.entries({ now: DEFAULT_NOW, ...query }).map(([name, value]) => [
    name,
    typeof value === 'object' ? JSON.stringify(value) : String(value),
  ]);
  await page.goto(`/app?${new URLSearchParams(entries)}`);
  await page.getByRole('button').last().waitFor();
  if (query.screen) {
    // The link opens after Today's first frame. The document's title is the focused route's name.
    await expect(page).toHaveTitle(String(query.screen).replace(/^Tabs\/|\?.*/g, ''));
  }
}

/** Playwright's `test`, failing on any console error, uncaught error or outside request. */
export const test = baseTest.extend({
  async page({ page, baseURL }, runTest) {
    const faults: string[] = [];
    page.on('console', message => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', error => faults.push(String(error)));
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) {
        faults.push(`Unexpected request to ${url}`);
      }
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
