import { execFile } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { REPOSITORY_DIRECTORY } from '../paths';

interface CommandOptions {
  env?: NodeJS.ProcessEnv;
  input?: string;
}

/** Runs `file` in the repository root and returns its stdout. A failure's message holds stderr. */
export async function runCommand(
  file: string,
  args: string[],
  { env, input }: CommandOptions = {},
): Promise<string> {
  const execution = promisify(execFile)(file, args, { cwd: REPOSITORY_DIRECTORY, env });
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}

function isExecutable(file: string): boolean {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the first executable of `candidates`: absolute paths, or names looked up on `PATH`. */
export function findExecutable(candidates: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return candidates
    .flatMap(candidate => directories.map(directory => path.resolve(directory, candidate)))
    .find(isExecutable);
}
