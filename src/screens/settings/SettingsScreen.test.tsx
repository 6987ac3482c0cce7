import { screen } from '@testing-library/react-native';
import { buildUnit } from '../../../test/builders/units';
import {
  createEnvironment,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';

const STATION_NAMES = { cyrillic: 'Управа Добој', latin: 'Doboj directorate' };

async function openSettings() {
  const environment = createEnvironment();
  environment.server.setReply('GET /units', ({ params }) => ({
    body: { items: [buildUnit({ type: 'directorate', name: STATION_NAMES[params.script] })] },
  }));
  await renderApp(environment);
  await pressControl('Settings');
  return environment;
}

async function openUnitsInCyrillic() {
  await pressControl('Ћирилица', 'radio');
  await pressControl('Назад');
  await pressControl('Станице', 'tab');
}

it('applies a language at once', async () => {
  await openSettings();

  await pressControl('Latinica', 'radio');

  expect(screen.getByRole('heading', { name: 'Podešavanja' })).toBeOnTheScreen();
});

it('keeps the language after a relaunch', async () => {
  const environment = await openSettings();
  await pressControl('Ћирилица', 'radio');

  await relaunchApp(environment);

  expect(screen.getByRole('tab', { name: 'Почетна' })).toBeOnTheScreen();
});

it("reloads the server's content in the new script", async () => {
  await openSettings();

  await openUnitsInCyrillic();

  expect(screen.getByText('Управа Добој')).toBeOnTheScreen();
});

it('keeps cached content visible when the script changes offline', async () => {
  const { device } = await openSettings();
  await flushUpdates(() => device.network.setOnline(false));

  await openUnitsInCyrillic();

  expect(screen.getByText('Doboj directorate')).toBeOnTheScreen();
});

it('says so when a setting cannot be saved', async () => {
  const { device } = await openSettings();
  device.storage.isFull = true;

  await pressControl('English', 'radio');

  expect(screen.getByText(/The setting was not saved/)).toBeOnTheScreen();
});

it('asks for the notification permission when the first topic is turned on', async () => {
  const { device } = await openSettings();

  await pressControl('News', 'switch');
  await pressControl('Announcements', 'switch');

  expect(device.notifications.permission.requestCount).toBe(1);
});

it('explains a refused notification permission', async () => {
  const { device } = await openSettings();
  device.notifications.permission.answer = 'blocked';

  await pressControl('News', 'switch');

  expect(screen.getByText(/Notifications are turned off/)).toBeOnTheScreen();
});

it('asks for location from its shortcut', async () => {
  await openSettings();

  await pressControl(/^Location/);

  expect(screen.getByText(/^Allowed\./)).toBeOnTheScreen();
});

it('shows the last sync', async () => {
  await openSettings();

  expect(screen.getByRole('button', { name: /^Last sync, Today, 02:41/ })).toBeOnTheScreen();
});

it('says why a sync failed', async () => {
  const { device } = await openSettings();
  await flushUpdates(() => device.network.setOnline(false));

  await pressControl(/^Last sync/);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('names the authority in About', async () => {
  await openSettings();

  await pressControl(/^About/);

  expect(screen.getByText('Regional Ministry of the Interior')).toBeOnTheScreen();
});
