import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves once fonts are loaded and the document has not changed for a few frames. */
export function waitForRender(page: Page): Promise<void> {
  return page.evaluate(async stableFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (frameCount < stableFrameCount) {
      await document.fonts.ready;
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
