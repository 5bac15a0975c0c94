import { LANGUAGES } from '../../src/domain/preferences';
import { getI18n } from '../../src/i18n/getI18n';
import { expect, openPreview, test } from './previewTest';
import { allStates } from './states/allStates';

const MIN_CONTROL_SIZE = 44;
const DEFERRED_RENDER_DELAY_MS = 200;
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link', 'searchbox']
  .map(role => `[role=${role}]`)
  .join();

/** Runs in the page. The browser ignores `hitSlop`, so it is read from the element's React owner. */
function findSmallControls(controls: HTMLElement[], minSize: number) {
  function findHitSlop(control: HTMLElement) {
    const fiberKey = Object.keys(control).find(key => key.startsWith('__reactFiber'));
    let fiber = control[fiberKey].return;
    while (typeof fiber.type !== 'string' && !fiber.memoizedProps?.hitSlop) {
      fiber = fiber.return;
    }
    return fiber.memoizedProps.hitSlop ?? {};
  }

  return controls
    .filter(control => control.checkVisibility())
    .map(control => {
      const { left = 0, right = 0, top = 0, bottom = 0 } = findHitSlop(control);
      return {
        name: control.ariaLabel,
        width: control.offsetWidth + left + right,
        height: control.offsetHeight + top + bottom,
      };
    })
    .filter(({ width, height }) => Math.min(width, height) < minSize);
}

/** Runs in the page. Lists texts and controls that leave the window or their parent sideways. */
function findOverflows(elements: HTMLElement[]) {
  const TOLERANCE = 1;

  function isInHorizontalScrollView(element: HTMLElement | null) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScrollView(element.parentElement))
    );
  }

  function isOverflowing(element: HTMLElement) {
    const { left, right } = element.getBoundingClientRect();
    const parent = element.parentElement.getBoundingClientRect();
    const isInFlow = getComputedStyle(element).position !== 'absolute';
    return (
      left < -TOLERANCE ||
      right > window.innerWidth + TOLERANCE ||
      (isInFlow && (left < parent.left - TOLERANCE || right > parent.right + TOLERANCE))
    );
  }

  return elements
    .filter(element => element.checkVisibility() && !isInHorizontalScrollView(element))
    .filter(isOverflowing)
    .map(element => element.ariaLabel ?? element.textContent);
}

/** Runs in the page. A word that is wider than its line is split there and does not overflow. */
function findSplitWords() {
  const splitWords: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    for (const match of walker.currentNode.textContent.matchAll(/[\p{L}\p{M}\d‘’]+/gu)) {
      const range = new Range();
      range.setStart(walker.currentNode, match.index);
      range.setEnd(walker.currentNode, match.index + match[0].length);
      const rects = [...range.getClientRects()].filter(rect => rect.width > 0);
      if (rects.some(rect => rect.top - rects[0].top > rect.height / 2)) {
        splitWords.push(match[0]);
      }
    }
  }
  return splitWords;
}

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

for (const language of LANGUAGES) {
  for (const { name, query, prepare } of allStates) {
    test(`${name} fits 320 points with 44-point controls (${language})`, async ({ page }) => {
      const settings = { textSize: 'largest', ...(query.settings as object) };
      await openPreview(page, { ...query, language, settings });
      await prepare?.(page, getI18n(language).t);
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(DEFERRED_RENDER_DELAY_MS);

      const controls = page.locator(CONTROL_SELECTOR);
      const textsAndControls = page.locator(`div[dir=auto], h1, ${CONTROL_SELECTOR}`);

      await expect
        .poll(async () => ({
          smallControls: await controls.evaluateAll(findSmallControls, MIN_CONTROL_SIZE),
          overflows: await textsAndControls.evaluateAll(findOverflows),
          splitWords: await page.evaluate(findSplitWords),
        }))
        .toEqual({ smallControls: [], overflows: [], splitWords: [] });
    });
  }
}
