import { screen } from '@testing-library/react-native';
import { buildUnit } from '../test/builders/units';
import {
  advanceTime,
  createEnvironment,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../test/renderApp';
import { CACHE_STORAGE_KEY } from './api/queryPersister';

const HOUR_MS = 60 * 60 * 1000;
const DIRECTORATE = buildUnit({ type: 'directorate', name: 'Doboj directorate' });

async function launchWithContent(environment = createEnvironment()) {
  const headers = { etag: '"v1"' };
  environment.server.setReply('GET /units', { body: { items: [DIRECTORATE] }, headers });
  environment.server.setReply('GET /faq', { body: { items: [] }, headers });
  environment.server.setReply('GET /wanted-notices', { body: { items: [] }, headers });
  return renderApp(environment);
}

const skipHours = (hourCount: number) => jest.setSystemTime(Date.now() + hourCount * HOUR_MS);

describe('content sync', () => {
  it.each([
    ['GET /units', 23, 1],
    ['GET /units', 25, 2],
    ['GET /faq', 23, 1],
    ['GET /faq', 25, 2],
    ['GET /wanted-notices', 1, 2],
    ['GET /wanted-notices', -48, 2],
    ['GET /units', -48, 2],
  ])('%s, relaunched after %d hours, is requested %d times', async (route, hourCount, expected) => {
    const environment = await launchWithContent();

    await relaunchApp(environment, () => skipHours(hourCount));

    expect(environment.server.getRequests(route)).toHaveLength(expected);
  });

  it('refreshes day-old units on foreground', async () => {
    const { device, server } = await launchWithContent();
    await flushUpdates(() => device.lifecycle.setForeground(false));
    skipHours(25);

    await flushUpdates(() => device.lifecycle.setForeground(true));

    expect(server.getRequests('GET /units')).toHaveLength(2);
  });

  it("refreshes fresh units after the phone's language has changed", async () => {
    const environment = await launchWithContent();

    await relaunchApp(
      environment,
      () => (environment.device.locale.getLanguageTags = () => ['sr']),
    );

    expect(environment.server.getRequests('GET /units')[1].params.script).toBe('cyrillic');
  });

  it('keeps cached content that the server confirms with 304', async () => {
    const environment = await launchWithContent();
    environment.server.setReply('GET /units', { status: 304 });

    await relaunchApp(environment, () => skipHours(25));
    await pressControl('Units', 'tab');

    expect(environment.server.getRequests('GET /units')[1].headers['If-None-Match']).toBe('"v1"');
    expect(screen.getByText('Doboj directorate')).toBeOnTheScreen();
  });

  it('shows expired content offline, with its date, after several launches', async () => {
    const environment = await launchWithContent();
    await advanceTime(2000, () => environment.device.network.setOnline(false));

    await relaunchApp(environment, () => skipHours(24 * 90));
    await relaunchApp(environment);
    await pressControl('Units', 'tab');

    expect(screen.getByText('Doboj directorate')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline – last updated at .+ on 10 Jan 2027$/)).toBeOnTheScreen();
  });
});

describe('launch', () => {
  it.each(['', '{"formatVersion":', 'null', '[]', '{"formatVersion":1}'])(
    'reaches Home when every stored value is %j',
    async value => {
      jest.spyOn(console, 'error').mockImplementation();
      jest.spyOn(console, 'warn').mockImplementation();
      const environment = createEnvironment();
      for (const key of ['settings', 'push-subscriptions', CACHE_STORAGE_KEY]) {
        environment.device.storage.items.set(key, value);
      }

      await renderApp(environment);

      expect(screen.getByText('How can we help?')).toBeOnTheScreen();
    },
  );

  it('reaches Home when storage fails altogether', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    const environment = createEnvironment();
    for (const method of ['getItem', 'setItem', 'removeItem', 'getAllKeys']) {
      environment.device.storage[method] = () => Promise.reject(new Error('database is corrupt'));
    }

    await renderApp(environment);

    expect(screen.getByText('How can we help?')).toBeOnTheScreen();
  });

  it('keeps its install id', async () => {
    const environment = await renderApp();
    const expected = environment.device.storage.items.get('settings');

    await relaunchApp(environment);

    expect(environment.device.storage.items.get('settings')).toBe(expected);
  });
});

describe('a render error', () => {
  async function openBrokenScreen() {
    jest.spyOn(console, 'error').mockImplementation();
    const environment = createEnvironment();
    environment.device.MapView = () => {
      throw new Error('MapView failed to render');
    };
    await launchWithContent(environment);
    await pressControl('Units', 'tab');
    await pressControl(/^Doboj directorate/);
  }

  it('shows the recovery screen', async () => {
    await openBrokenScreen();

    expect(screen.getByText('This screen cannot be shown')).toBeOnTheScreen();
  });

  it('leaves Emergency within reach', async () => {
    await openBrokenScreen();

    await pressControl('Emergency numbers');

    expect(screen.getByRole('button', { name: 'Call Police, 1 2 2' })).toBeOnTheScreen();
  });
});
