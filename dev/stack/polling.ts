import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves once `condition` is true. An exception from `condition` ends the wait. */
export async function waitUntil(
  description: string,
  condition: () => boolean | Promise<boolean>,
  timeoutMs = 60_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}.`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

export async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url, { method: 'HEAD' })).ok;
  } catch {
    return false;
  }
}
