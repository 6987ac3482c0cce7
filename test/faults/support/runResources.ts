import { tmpdir } from 'node:os';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../../../dev/paths';

/** Starts the name of each database and of the temporary directory of this run. */
export const RUN_PREFIX = `pozornik_faults_${process.env.FAULTS_RUN_ID}`;
export const RUN_DIRECTORY = path.join(tmpdir(), RUN_PREFIX);
export const DEPLOY_DIRECTORY = path.join(SERVER_DIRECTORY, 'deploy');
