import type { Page } from '@playwright/test';

/** Runs in the page. A text's own cap is a prop that never reaches the DOM, so it is read from React's tree. */
const growTexts = (scale: number) => `
  const capOf = (text) => {
    let fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    for (let up = 0; fiber && up < 6; up++, fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return Infinity;
  };
  new MutationObserver(() => {
    for (const text of document.querySelectorAll(':is([dir=auto], [dir=auto] [class*="text-["]):not([data-grown])')) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const grown = (pixels) => parseFloat(pixels) * Math.min(${scale}, capOf(text)) + 'px';
      Object.assign(text.style, { fontSize: grown(fontSize), lineHeight: grown(lineHeight) });
      text.dataset.grown = '';
    }
  }).observe(document, { childList: true, subtree: true })`;

/** Plays a phone's text-size setting, which browsers lack: the app is told the scale, and every text grows by it. */
export async function enlargeText(page: Page, scale: number) {
  await page.route('**/static/index-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('fontScale:1', `fontScale:${scale}`) });
  });
  await page.addInitScript(growTexts(scale));
}
