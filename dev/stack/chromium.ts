import type { LaunchOptions } from '@playwright/test';
import { findExecutable } from './commands';

const CHROMIUM_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  // No host name resolves, so a test never depends on the internet.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = findExecutable(configuredPath ? [configuredPath] : CHROMIUM_CANDIDATES);
  if (!executablePath) {
    throw new Error(
      configuredPath
        ? `CHROMIUM_PATH "${configuredPath}" is not an executable file: correct or unset it.`
        : 'Chromium was not found: install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: CHROMIUM_ARGUMENTS };
}
