import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { releaseConfig } from '../../src/config/releaseConfig';
import { createPollingPushService } from '../../src/push/createPollingPushService';
import { createSamplePushService } from '../push/createSamplePushService';
import { applyFontScale } from './applyFontScale';
import { PhoneFrame } from './components/PhoneFrame';
import { createBrowserDevice } from './device/createBrowserDevice';
import { previewOptions } from './previewOptions';
import { SimulatedCrashError } from './SimulatedCrashError';

const MAX_PHONE_WIDTH_PX = 600;

const config = { ...releaseConfig, apiUrl: window.location.origin };
const createPushService = previewOptions.usesSamplePush
  ? createSamplePushService
  : createPollingPushService;
const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}

if (previewOptions.fontScale !== 1) {
  applyFontScale(previewOptions.fontScale);
}

function logCaughtError(error: unknown) {
  if (!(error instanceof SimulatedCrashError)) {
    console.error(error);
  }
}

createRoot(rootElement, { onCaughtError: logCaughtError }).render(
  window.innerWidth > MAX_PHONE_WIDTH_PX ? (
    <PhoneFrame />
  ) : (
    <App device={createBrowserDevice()} config={config} createPushService={createPushService} />
  ),
);
