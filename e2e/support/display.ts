// Emulates the parts of a phone's display that a browser lacks: safe areas and the font scale.
import type { Page } from '@playwright/test';

export interface Display {
  /** Names the directory of this display's screenshots. */
  name: string;
  insets: { top: number; bottom: number };
  fontScale: number;
  /** Whether each screenshot comes with an axe scan, whose findings do not depend on size. */
  isScanned: boolean;
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. react-native-web ignores `maxFontSizeMultiplier`, so it is read from React. */
function scaleTextElements(fontScale: number): void {
  function getScale(element: HTMLElement): number {
    const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber = entry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (limit) return Math.min(limit, fontScale);
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]:not([data-scaled])')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }).observe(document, { childList: true, subtree: true });
}

export async function emulateDisplay(page: Page, { insets, fontScale }: Display): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (fontScale !== 1) await page.addInitScript(scaleTextElements, fontScale);
}
