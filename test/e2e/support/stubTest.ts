import { startStubServer, type StubServer } from '../../../dev/stub/stubServer';
import { appTest } from './appTest';
import { getCameraUrl } from './runResources';

/** Runs the app on a new stub server. Needs neither Go nor PostgreSQL. */
export const stubTest = appTest.extend<{ stub: StubServer }>({
  stub: async ({}, use) => {
    const stub = await startStubServer(getCameraUrl());
    await use(stub);
    await stub.stop();
  },

  apiUrl: ({ stub }, use) => use(stub.url),
});
