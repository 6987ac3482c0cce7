import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { waitUntil } from '../../../dev/stack/polling';

export const PREPARATION_TIMEOUT_MS = 600_000;

/** Starts the name of each database and of the temporary directory of this run. */
export const RUN_PREFIX = `pozornik_e2e_${process.env.E2E_RUN_ID}`;
export const RUN_DIRECTORY = path.join(tmpdir(), RUN_PREFIX);

export function getCameraUrl(): string {
  const url = process.env.E2E_CAMERA_URL;
  if (!url) throw new Error('E2E_CAMERA_URL is not set: globalSetup.ts did not run.');
  return url;
}

/** `mkdir` is atomic, so this returns true in exactly one worker. */
function claimDirectory(directory: string): boolean {
  try {
    mkdirSync(directory);
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

/**
 * Returns the run's directory `name`. The first worker to ask fills it with `prepare`, and the
 * others wait for its outcome. So a run builds only what its tests use, and builds it once.
 */
export async function prepareOnce(
  name: string,
  prepare: (directory: string) => Promise<unknown>,
): Promise<string> {
  const directory = path.join(RUN_DIRECTORY, name);
  const outcomePath = `${directory}.outcome`;
  if (claimDirectory(directory)) {
    const outcome = await prepare(directory).then(() => '', String);
    writeFileSync(`${outcomePath}.partial`, outcome);
    renameSync(`${outcomePath}.partial`, outcomePath);
  }
  await waitUntil(`${name} is prepared`, () => existsSync(outcomePath), PREPARATION_TIMEOUT_MS);
  const errorMessage = readFileSync(outcomePath, 'utf8');
  if (errorMessage) throw new Error(`Preparing ${name} failed. ${errorMessage}`);
  return directory;
}
