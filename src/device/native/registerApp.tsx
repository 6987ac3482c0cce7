import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';
import { App } from '../../App';
import type { AppConfig } from '../../config/appConfig';
import { createPollingPushService } from '../../push/createPollingPushService';
import { createNativeDevice } from './createNativeDevice';

/** Call it while the entry module loads: a notification tap can arrive before any component mounts. */
export function registerApp(config: AppConfig): void {
  const device = createNativeDevice(config);

  function Root() {
    return <App device={device} config={config} createPushService={createPollingPushService} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
