import { DATASET_NAMES, getDatasetPath } from '../fixtures/datasets';
import { ASSETS_DIRECTORY } from '../paths';
import { runServerCommand, startServer, type Installation } from '../stack/serverProcess';
import { seedAccounts } from './seedAccounts';
import { seedContent } from './seedContent';
import { seedReports } from './seedReports';

async function importDatasets(installation: Installation): Promise<void> {
  for (const name of DATASET_NAMES) {
    const options = name === 'violations' ? ['--photos', ASSETS_DIRECTORY] : [];
    await runServerCommand(installation, ['import', ...options, name, getDatasetPath(name)]);
  }
}

/**
 * Loads the fixtures through the API and the commands of a temporary server. Each step is
 * idempotent, so running it again completes an interrupted seed without duplicates.
 */
export async function seedInstallation(installation: Installation, cameraUrl: string) {
  const server = await startServer(installation);
  try {
    const staffApi = await seedAccounts(installation, server.url);
    await seedContent(staffApi, cameraUrl);
    await importDatasets(installation);
    await seedReports(server.url, staffApi);
  } finally {
    await server.stop();
  }
}
