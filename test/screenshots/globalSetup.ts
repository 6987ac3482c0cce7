import { mkdir, rm } from 'node:fs/promises';
import { writeContactSheets } from './contactSheets';
import { OUTPUT_DIRECTORY, SCENES_DIRECTORY } from './paths';
import { writeReadmeImages } from './readmeImages';

/** Empties the output directory, and returns the teardown that composes what was captured. */
export default async function setUpCapture() {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(SCENES_DIRECTORY, { recursive: true });

  return async function composeImages() {
    await writeContactSheets();
    await writeReadmeImages();
  };
}
