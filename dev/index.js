import '../src/device/native/polyfills';

import { releaseConfig } from '../src/config/releaseConfig';
import { registerApp } from '../src/device/native/registerApp';

// An Android device reaches this address through `adb reverse tcp:8080 tcp:8080`.
registerApp({ ...releaseConfig, apiUrl: 'http://localhost:8080' });
