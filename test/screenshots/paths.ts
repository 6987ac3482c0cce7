import path from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/paths';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build/screenshots');
export const SCENES_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'scenes');
export const SHEETS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
export const README_IMAGES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'docs/screenshots');

/** `variantName` is `<language>-<width>-<text size>-<color scheme>`. */
export function getScenePath(variantName: string, sceneName: string): string {
  return path.join(SCENES_DIRECTORY, variantName, `${sceneName}.png`);
}
