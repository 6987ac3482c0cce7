import { mkdir, rm } from 'node:fs/promises';
import { startCameraServer } from '../../../dev/stack/cameraServer';
import { RUN_DIRECTORY } from './runResources';
import { dropRunDatabases } from './seededInstallation';

/** Starts what all workers share, and returns the run's teardown. */
export default async function setUpRun() {
  await mkdir(RUN_DIRECTORY);
  const camera = await startCameraServer();
  process.env.E2E_CAMERA_URL = camera.url;

  return async function tearDownRun() {
    await camera.stop();
    await dropRunDatabases();
    await rm(RUN_DIRECTORY, { recursive: true });
  };
}
