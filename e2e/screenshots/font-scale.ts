import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

type FiberKey = `__reactFiber$${string}`;

/**
 * Imitates the system's text size. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from React's tree.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    type TextElement = HTMLElement & Record<FiberKey, Fiber>;

    function getMaxScale(element: TextElement): number {
      const key = Object.keys(element).find((name): name is FiberKey =>
        name.startsWith('__reactFiber$'),
      );
      for (let fiber: Fiber | null | undefined = key && element[key]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier !== undefined) return maxFontSizeMultiplier;
      }
      return scale;
    }

    const inlineSizes = new Map<TextElement, { fontSize: string; lineHeight: string }>();

    function scaleText(): void {
      for (const [element, sizes] of inlineSizes) Object.assign(element.style, sizes);
      // Every size is read before any is written, because nested text inherits its size.
      const elements = document.querySelectorAll<TextElement>('[dir="auto"], input, textarea');
      const updates = Array.from(elements, (element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, factor: Math.min(scale, getMaxScale(element)) };
      });
      for (const { element, fontSize, lineHeight, factor } of updates) {
        const { style } = element;
        inlineSizes.set(element, { fontSize: style.fontSize, lineHeight: style.lineHeight });
        style.fontSize = `calc(${fontSize} * ${factor})`;
        style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    }

    scaleText();
    // A change of theme or width mounts new text, or gives it another variant.
    new MutationObserver(scaleText).observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['class'],
    });
  }, fontScale);
}
