import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { de } from '@/locales/de';
import { en, type Translations } from '@/locales/en';
import { tr } from '@/locales/tr';

import { openApp, type OpenOptions } from './app';
import { enlargeText } from './enlargeText';

const TRANSLATIONS = { de, en, tr };
const TRANSITION_MS = 500;

const VARIANTS = [
  { name: 'light', language: 'en', theme: 'light', width: 390, height: 844 },
  { name: 'dark', language: 'en', theme: 'dark', width: 390, height: 844 },
  { name: 'de-320', language: 'de', theme: 'light', width: 320, height: 640 },
  { name: 'tr-430', language: 'tr', theme: 'dark', width: 430, height: 932 },
  { name: 'large-text', language: 'de', theme: 'light', width: 390, height: 844 },
] as const;

interface ScreenOptions extends OpenOptions {
  /** Brings the screen into its state. `texts` holds the variant's translations. */
  prepare?: (page: Page, texts: Translations) => Promise<unknown>;
  /** Captures this height instead of the phone's, to show a screen that scrolls. */
  height?: number;
}

/**
 * Declares a screen state. It is saved as screenshots/<name>-<variant>.png in each variant and checked with axe.
 * It starts from the demo week at 14:40.
 */
export function defineScreen(name: string, { prepare, height, ...options }: ScreenOptions = {}): void {
  for (const { name: variantName, language, theme, ...size } of VARIANTS) {
    test(`${name} ${variantName}`, async ({ page }) => {
      await page.setViewportSize({ ...size, height: height ?? size.height });
      await openApp(page, { data: 'demo', now: '2027-01-11T14:40', language, theme, ...options });
      await prepare?.(page, TRANSLATIONS[language]);
      await page.waitForTimeout(TRANSITION_MS);
      if (variantName === 'large-text') await enlargeText(page, 2);
      await page.screenshot({ path: `screenshots/${name}-${variantName}.png` });
      if (variantName !== 'light' && variantName !== 'dark') return;

      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa'])
        // These rules concern a web page and its keyboard focus, which the phone app does not have.
        .disableRules(['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'])
        .analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
        ),
      ).toEqual([]);
    });
  }
}
