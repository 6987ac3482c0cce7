import { mkdir, rm } from 'node:fs/promises';
import { getTestDatabaseUrl } from '../../../dev/stack/database';
import { checkGo, checkPostgres } from '../../../dev/stack/prerequisites';
import { buildServerBinary } from '../../../dev/stack/serverProcess';
import { RUN_DIRECTORY, RUN_PREFIX } from './runResources';

/** Builds the server outside the checkout, and returns the run's teardown. */
export default async function setUpRun() {
  await checkGo();
  await checkPostgres(getTestDatabaseUrl(RUN_PREFIX));
  await mkdir(RUN_DIRECTORY);
  await buildServerBinary(RUN_DIRECTORY);
  return () => rm(RUN_DIRECTORY, { recursive: true });
}
