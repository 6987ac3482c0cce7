import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves once fonts are loaded and the document has neither changed nor scrolled for a few frames. */
export function waitForRender(page: Page): Promise<void> {
  return page.evaluate(async stableFrameCount => {
    let frameCount = 0;
    const resetCount = () => (frameCount = 0);
    const observer = new MutationObserver(resetCount);
    document.addEventListener('scroll', resetCount, true);
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount < stableFrameCount) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
    document.removeEventListener('scroll', resetCount, true);
  }, STABLE_FRAME_COUNT);
}
