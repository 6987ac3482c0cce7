import { expect, type BrowserContext } from '@playwright/test';

/** Chromium logs this itself for each failed request, which many tests cause on purpose. */
const FAILED_REQUEST_PREFIX = 'Failed to load resource:';

/** Runs `action`, then fails if a page of `context` logged an error or a warning meanwhile. */
export async function guardConsole(context: BrowserContext, action: () => Promise<void>) {
  const messages: string[] = [];
  context.on('weberror', webError => messages.push(`uncaught: ${webError.error().stack}`));
  context.on('console', message => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !message.text().startsWith(FAILED_REQUEST_PREFIX)) {
      messages.push(`${message.type()}: ${message.text()}`);
    }
  });
  await action();
  expect(messages, 'console errors and warnings').toEqual([]);
}
