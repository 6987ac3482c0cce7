import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { getScenePath, SCENES_DIRECTORY, SHEETS_DIRECTORY } from './paths';

const SCENES_PER_SHEET = 6;
const GAP_PX = 12;
const CAPTION_HEIGHT_PX = 28;

async function writeSheet(variantName: string, sceneNames: string[], outputPath: string) {
  const scenePaths = sceneNames.map(sceneName => getScenePath(variantName, sceneName));
  const { width, height } = await sharp(scenePaths[0]).metadata();
  const getLeft = (index: number) => GAP_PX + index * (width + GAP_PX);
  const captions = sceneNames.map(
    (sceneName, index) => `<text x="${getLeft(index)}" y="20">${sceneName}</text>`,
  );
  const background = `<svg width="${getLeft(sceneNames.length)}" height="${CAPTION_HEIGHT_PX + height + GAP_PX}"
    font-family="sans-serif" font-size="16" fill="white">
    <rect width="100%" height="100%" fill="slategray"/>${captions.join('')}</svg>`;
  await sharp(Buffer.from(background))
    .composite(
      scenePaths.map((input, index) => ({ input, left: getLeft(index), top: CAPTION_HEIGHT_PX })),
    )
    .toFile(outputPath);
}

/** Lays out the captured scenes of each variant side by side, in alphabetical order. */
export async function writeContactSheets(): Promise<void> {
  await mkdir(SHEETS_DIRECTORY);
  for (const variantName of await readdir(SCENES_DIRECTORY)) {
    const fileNames = await readdir(path.join(SCENES_DIRECTORY, variantName));
    const sceneNames = fileNames.map(fileName => path.parse(fileName).name).sort();
    for (let start = 0; start < sceneNames.length; start += SCENES_PER_SHEET) {
      const sheetNumber = String(start / SCENES_PER_SHEET + 1).padStart(2, '0');
      await writeSheet(
        variantName,
        sceneNames.slice(start, start + SCENES_PER_SHEET),
        path.join(SHEETS_DIRECTORY, `${variantName}-${sheetNumber}.png`),
      );
    }
  }
}
