import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewQuery } from '../previewTest';

/** A screen in one state, for `npm run screenshots`. */
export interface PreviewState {
  /** A unique kebab-case file name. */
  name: string;
  query: PreviewQuery;
  /** Interactions after loading. Find controls by `t(key)`, since it also runs in Arabic. */
  prepare?(page: Page, t: TFunction): Promise<unknown>;
}

/** Clicks the topmost control whose accessible name is exactly `label`. */
export function clickControl(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).last().click();
}
