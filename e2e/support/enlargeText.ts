import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Imitates the system's text size, which react-native-web ignores. The limits that a Text sets do not reach
 * the DOM, so they are read from the React components around each element.
 */
export function enlargeText(page: Page, fontScale: number): Promise<void> {
  return page.evaluate((scale) => {
    const updates = Array.from(
      document.querySelectorAll<HTMLElement>('div[dir=auto], h1, input, textarea'),
    ).map((element) => {
      let maxScale = scale;
      let fiber = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1] as Fiber | null;
      for (let depth = 0; fiber && depth < 9; depth += 1, fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        maxScale = Math.min(maxScale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize) * maxScale,
        lineHeight: parseFloat(lineHeight) * maxScale,
      };
    });
    for (const { element, fontSize, lineHeight } of updates) {
      element.style.fontSize = `${fontSize}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight}px`;
    }
  }, fontScale);
}
