import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../paths';
import { runCommand } from './commands';

export const PREVIEW_VITE_CONFIG = 'dev/preview/vite.config.ts';
export const BACK_OFFICE_VITE_CONFIG = 'backoffice/vite.config.ts';

const VITE_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/vite');

/** A development build, because React and React Navigation log their warnings only there. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  await runCommand(
    VITE_PATH,
    ['build', '--config', PREVIEW_VITE_CONFIG, '--outDir', outputDirectory, '--minify', 'false'],
    { env: { ...process.env, NODE_ENV: 'development' } },
  );
}

export async function buildBackOffice(outputDirectory: string): Promise<void> {
  const args = ['build', '--config', BACK_OFFICE_VITE_CONFIG, '--outDir', outputDirectory];
  await runCommand(VITE_PATH, args);
}
