import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { releaseConfig } from '../src/config/releaseConfig';
import { createPollingPushService } from '../src/push/createPollingPushService';
import { createFakeDevice, type FakeDevice } from './fakes/createFakeDevice';
import { startFakeServer, type FakeServer } from './fakes/startFakeServer';

export interface TestEnvironment {
  device: FakeDevice;
  server: FakeServer;
}

export function createEnvironment(
  ...options: Parameters<typeof createFakeDevice>
): TestEnvironment {
  const device = createFakeDevice(...options);
  return { device, server: startFakeServer(device.network) };
}

/** Runs `action`, then the timers and promises that come due within `durationMs`. */
export async function advanceTime(durationMs = 0, action?: () => void): Promise<void> {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Runs `action` and everything that follows from it without waiting: replies, storage, renders. */
export async function flushUpdates(action?: () => void): Promise<void> {
  await advanceTime(10, action);
  await advanceTime(10);
}

/** Launches the whole app on Home. Only the device, the network and the clock are fake. */
export async function renderApp(environment = createEnvironment()): Promise<TestEnvironment> {
  render(
    <App
      device={environment.device}
      config={releaseConfig}
      createPushService={createPollingPushService}
    />,
  );
  await flushUpdates();
  return environment;
}

/** Kills the app once its cache has been written, runs `whileClosed`, and launches it again. */
export async function relaunchApp(environment: TestEnvironment, whileClosed?: () => void) {
  await advanceTime(2000);
  screen.unmount();
  whileClosed?.();
  await renderApp(environment);
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' | 'link' = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
