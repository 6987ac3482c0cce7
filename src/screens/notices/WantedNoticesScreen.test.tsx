import { screen } from '@testing-library/react-native';
import { buildWantedNotice } from '../../../test/builders/content';
import {
  advanceTime,
  createEnvironment,
  pressControl,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';
import type { WantedNotice } from '../../api/wantedNotices';

async function openNotices(items: WantedNotice[], environment = createEnvironment()) {
  environment.server.setReply('GET /wanted-notices', { body: { items } });
  await renderApp(environment);
  await pressControl('Wanted notices');
  return environment;
}

async function openNotice(environment = createEnvironment()) {
  await openNotices([buildWantedNotice()], environment);
  await pressControl(/^Petar Primjerić/);
  return environment;
}

it.each([
  [1953, 'Petar Primjerić, Age 73–74, 7 Jan 2027'],
  [2027, 'Petar Primjerić, Under one year old, 7 Jan 2027'],
  [null, 'Petar Primjerić, 7 Jan 2027'],
])('lists birth_year %s as "%s"', async (birthYear, expectedName) => {
  await openNotices([buildWantedNotice({ birth_year: birthYear })]);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it("lists only the selected tab's kind", async () => {
  const warrant = buildWantedNotice({
    id: 'mira',
    kind: 'international',
    full_name: 'Mira Probić',
  });
  await openNotices([buildWantedNotice(), warrant]);

  await pressControl('International warrants', 'radio');

  expect(screen.getByText('Mira Probić')).toBeOnTheScreen();
  expect(screen.queryByText('Petar Primjerić')).toBeNull();
});

it('hides a notice whose status is resolved', async () => {
  await openNotices([buildWantedNotice({ status: 'resolved' })]);

  expect(screen.getByText('No active notices')).toBeOnTheScreen();
});

it('opens the description and the last-seen details offline', async () => {
  const { device } = await openNotices([buildWantedNotice()]);
  await flushUpdates(() => device.network.setOnline(false));

  await pressControl(/^Petar Primjerić/);

  expect(screen.getByText('Grey hair, blue jacket.')).toBeOnTheScreen();
  expect(screen.getByText('At the bus station.')).toBeOnTheScreen();
});

it('dials the police', async () => {
  const { device } = await openNotice();

  await pressControl('Call police');

  expect(device.links.openedUrls).toEqual(['tel:122']);
});

it.each([1, 2])('opens a report that names the notice at font scale %s', async fontScale => {
  await openNotice(createEnvironment({ fontScale }));

  await pressControl('Report information');

  expect(screen.getByRole('heading', { name: 'Report information' })).toBeOnTheScreen();
  expect(screen.getByText(/Petar Primjerić/)).toBeOnTheScreen();
});

describe('a notice that is resolved while it is open', () => {
  async function resolveOpenNotice() {
    const environment = await openNotice();
    await flushUpdates(() => environment.device.lifecycle.setForeground(false));
    environment.server.setReply('GET /wanted-notices', { body: { items: [] } });
    await flushUpdates(() => environment.device.lifecycle.setForeground(true));
    return environment;
  }

  it('leaves the screen at the next sync', async () => {
    await resolveOpenNotice();

    expect(screen.getByText('This notice is no longer active')).toBeOnTheScreen();
    expect(screen.queryByText(/Petar/, { includeHiddenElements: true })).toBeNull();
  });

  it("leaves the phone's storage", async () => {
    const { device } = await resolveOpenNotice();

    await advanceTime(2000);

    expect([...device.storage.items.values()].join()).not.toContain('Petar');
  });
});
