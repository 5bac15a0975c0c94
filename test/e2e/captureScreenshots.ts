import { getI18n } from '../../src/i18n/getI18n';
import { openPreview, test } from './previewTest';
import { allStates } from './states/allStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 600;
const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: 'light', language: 'en', colorScheme: 'light', textSize: 'medium', ...PHONE },
  { name: 'dark', language: 'en', colorScheme: 'dark', textSize: 'medium', ...PHONE },
  { name: 'arabic', language: 'ar', colorScheme: 'light', textSize: 'medium', ...PHONE },
  { name: 'small', language: 'en', colorScheme: 'light', textSize: 'largest', ...SMALL_PHONE },
] as const;

for (const { name, language, colorScheme, textSize, viewport, insets } of VARIANTS) {
  test.describe(name, () => {
    test.use({ viewport, colorScheme });

    for (const { name: stateName, query, prepare } of allStates) {
      test(stateName, async ({ page, context }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const settings = { textSize, ...(query.settings as object) };

        await openPreview(page, { ...query, language, settings });
        await prepare?.(page, getI18n(language).t);
        await page.waitForTimeout(ANIMATION_DURATION_MS);

        await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${stateName}.png` });
      });
    }
  });
}
