import { test } from '@playwright/test';
import { startPreviewServer } from '../../../dev/stack/previewServer';
import { buildPreview } from '../../../dev/stack/webBuilds';
import { createAppDriver, type AppDriver } from './appDriver';
import { guardConsole } from './consoleGuard';
import { PREPARATION_TIMEOUT_MS, prepareOnce } from './runResources';

interface TestFixtures {
  /** The API behind the preview. `serverTest` and `stubTest` each supply their own. */
  apiUrl: string;
  app: AppDriver;
}

export const appTest = test.extend<TestFixtures, { previewDirectory: string }>({
  apiUrl: '',

  previewDirectory: [
    async ({}, use) => use(await prepareOnce('preview', buildPreview)),
    { scope: 'worker', timeout: PREPARATION_TIMEOUT_MS },
  ],

  context: async ({ context }, use) => {
    await guardConsole(context, () => use(context));
  },

  app: async ({ previewDirectory, apiUrl, page }, use) => {
    const preview = await startPreviewServer(previewDirectory, apiUrl);
    await use(createAppDriver(page, preview.url));
    await preview.stop();
  },
});
