import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { loadDeviceStateStore, watchDeviceState } from './deviceStateStore';

it('notices that the app became active between loading and watching', async () => {
  const device = createFakeDevice();
  device.lifecycle.setForeground(false);
  const store = await loadDeviceStateStore(device);
  device.lifecycle.setForeground(true);

  watchDeviceState(device, store);

  expect(store.getState().isForeground).toBe(true);
});
