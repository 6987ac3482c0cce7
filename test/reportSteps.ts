import type { Report } from '../src/stores/reportRecord';
import { acceptReports, REPORT_TEXT, storeReports } from './builders/reports';
import type { FakeDevice } from './fakes/createFakeDevice';
import { createEnvironment, enterText, pressControl, renderApp } from './renderApp';

/** An environment whose server accepts reports, and whose device holds `reports`. */
export function createReportEnvironment(...reports: Report[]) {
  const environment = createEnvironment();
  acceptReports(environment.server);
  storeReports(environment.device, ...reports);
  return environment;
}

export async function openFromHome(name: RegExp, environment = createReportEnvironment()) {
  await renderApp(environment);
  await pressControl(name);
  return environment;
}

export const openCrimeForm = (environment = createReportEnvironment()) =>
  openFromHome(/^Report a crime/, environment);

export const openMyReports = (environment = createReportEnvironment()) =>
  openFromHome(/^My reports/, environment);

export async function submitDescription(text = REPORT_TEXT): Promise<void> {
  await enterText('What happened?', text);
  await pressControl('Submit report');
}

export async function attachPhotos(device: FakeDevice, count: number, sizeBytes = 1000) {
  const photos = Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    sizeBytes,
  }));
  device.photoPicker.nextResult = { outcome: 'picked', photos };
  await pressControl('Add photo');
}
