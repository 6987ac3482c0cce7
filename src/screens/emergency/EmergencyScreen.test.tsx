import { screen } from '@testing-library/react-native';
import { createEnvironment, pressControl, relaunchApp, renderApp } from '../../../test/renderApp';

const SERVER_POLICE = {
  id: 'police',
  label: 'Police',
  number: '192',
  icon: 'shield',
  color: 'primary',
  sort: 1,
};

async function openEmergency(environment = createEnvironment()) {
  await renderApp(environment);
  await pressControl('Emergency', 'tab');
  return environment;
}

function createEnvironmentWithList(items) {
  const environment = createEnvironment();
  environment.server.setReply('GET /emergency-numbers', { body: { items } });
  return environment;
}

it('lists every bundled number on a first launch offline', async () => {
  const environment = createEnvironment();
  environment.device.network.setOnline(false);

  await openEmergency(environment);

  expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(5);
});

it('dials the number of a tapped row', async () => {
  const { device } = await openEmergency();

  await pressControl('Call Police, 1 2 2');

  expect(device.links.openedUrls).toEqual(['tel:122']);
});

it('offers to copy the number when the device cannot call', async () => {
  const { device } = await openEmergency();
  device.links.unsupportedUrls = /^tel:/;

  await pressControl('Call Ambulance, 1 2 4');
  await pressControl('Copy number');

  expect(device.clipboard.copiedTexts).toEqual(['124']);
});

it("shows the server's list once it is fetched", async () => {
  await openEmergency(createEnvironmentWithList([SERVER_POLICE]));

  expect(screen.getByRole('button', { name: 'Call Police, 1 9 2' })).toBeOnTheScreen();
});

it.each([
  ['an empty list', []],
  ['an entry without a number', [{ ...SERVER_POLICE, number: '' }]],
  ['a value that is not a list', 'login required'],
])('keeps the bundled list when the server sends %s', async (_name, items) => {
  await openEmergency(createEnvironmentWithList(items));

  expect(screen.getByRole('button', { name: 'Call Police, 1 2 2' })).toBeOnTheScreen();
});

it("keeps the server's earlier list when a later reply is empty", async () => {
  const environment = await openEmergency(createEnvironmentWithList([SERVER_POLICE]));
  environment.server.setReply('GET /emergency-numbers', { body: { items: [] } });

  await relaunchApp(environment, () => jest.advanceTimersByTime(25 * 60 * 60 * 1000));
  await pressControl('Emergency', 'tab');

  expect(screen.getByRole('button', { name: 'Call Police, 1 9 2' })).toBeOnTheScreen();
});
