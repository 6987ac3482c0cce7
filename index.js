import './src/device/native/polyfills';

import { assertHttpsApiUrl } from './src/config/assertHttpsApiUrl';
import { releaseConfig } from './src/config/releaseConfig';
import { registerApp } from './src/device/native/registerApp';

assertHttpsApiUrl(releaseConfig.apiUrl);
registerApp(releaseConfig);
