import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../paths';
import { runCommand } from './commands';

export const PREVIEW_VITE_CONFIG = 'dev/preview/vite.config.ts';
export const BACK_OFFICE_VITE_CONFIG = 'backoffice/vite.config.ts';

const VITE_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/.bin/vite');

export async function buildWebApp(viteConfig: string, outputDirectory: string): Promise<void> {
  const args = ['build', '--config', viteConfig, '--outDir', outputDirectory, '--emptyOutDir'];
  await runCommand(VITE_PATH, args);
}
