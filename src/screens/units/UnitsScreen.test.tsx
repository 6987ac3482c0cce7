import { screen } from '@testing-library/react-native';
import { buildUnit } from '../../../test/builders/units';
import {
  advanceTime,
  createEnvironment,
  enterText,
  pressControl,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';
import { MAP_LOAD_TIMEOUT_MS } from './UnitMap';

const DIRECTORATE = buildUnit({ id: 'bl', type: 'directorate', name: 'Banja Luka directorate' });
const UNITS = [
  DIRECTORATE,
  buildUnit({ id: 'celinac', name: 'Čelinac station', address: 'Glavna 22', lat: 44.9 }),
  buildUnit({ id: 'bijeljina', name: 'Bijeljina station', address: 'Glavna 9', lon: 19.2 }),
  buildUnit({ parent_id: 'bl' }),
];

async function openStations({ reply = { body: { items: UNITS } }, permission = 'denied' } = {}) {
  const environment = createEnvironment();
  environment.device.location.permission.status = permission;
  environment.server.setReply('GET /units', reply);
  await renderApp(environment);
  await pressControl('Units', 'tab');
  await pressControl('Stations', 'radio');
  return environment;
}

async function openCentarStation(options?) {
  const environment = await openStations(options);
  await pressControl(/^Centar station/);
  return environment;
}

const listNames = () => screen.getAllByText(/ station$/).map(text => text.props.children);

describe('list', () => {
  it('shows a skeleton while loading', async () => {
    await openStations({ reply: 'hang' });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await openStations({ reply: { body: { items: [] } } });

    expect(screen.getByText('No units are listed yet')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const { server } = await openStations({ reply: 'drop' });
    server.setReply('GET /units', { body: { items: UNITS } });

    await pressControl('Retry');

    expect(listNames()).toHaveLength(3);
  });

  it('keeps the rows under the offline banner', async () => {
    const { device } = await openStations();

    await flushUpdates(() => device.network.setOnline(false));

    expect(screen.getByText('Offline – last updated at 02:41')).toBeOnTheScreen();
    expect(listNames()).toHaveLength(3);
  });

  it('is alphabetical without location', async () => {
    await openStations();

    expect(listNames()).toEqual(['Bijeljina station', 'Centar station', 'Čelinac station']);
  });

  it('is nearest first with location', async () => {
    await openStations({ permission: 'granted' });

    expect(listNames()).toEqual(['Centar station', 'Čelinac station', 'Bijeljina station']);
  });

  it('finds a unit typed in the other script', async () => {
    await openStations();

    await enterText('Search by name or town', 'челинац');

    expect(listNames()).toEqual(['Čelinac station']);
  });
});

describe('location', () => {
  it('is not requested without a tap', async () => {
    const { device } = await openStations();

    expect(device.location.permission.requestCount).toBe(0);
  });

  it('gives distances once enabled', async () => {
    await openStations();

    await pressControl('Enable');

    expect(screen.getByText('420 m')).toBeOnTheScreen();
  });

  it("opens the phone's settings when blocked", async () => {
    const { device } = await openStations({ permission: 'blocked' });

    await pressControl('Enable');

    expect(device.links.openedUrls).toEqual(['app-settings:']);
  });

  it.each([
    ['keeps the distance after a move of 89 m', 44.773, '420 m'],
    ['recomputes the distance after a move of 111 m', 44.7732, '310 m'],
  ])('%s', async (_name, lat, expected) => {
    const { device } = await openStations({ permission: 'granted' });

    await flushUpdates(() => device.location.setPosition({ lat, lon: 17.191 }));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('says so when no position is found', async () => {
    const { device } = await openStations();
    device.location.setPosition(null);

    await pressControl('Enable');

    expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();
  });

  it('is not watched on another tab', async () => {
    const { device } = await openStations({ permission: 'granted' });

    await pressControl('Home', 'tab');

    expect(device.location.countWatches()).toBe(0);
  });

  it('reaches neither a request nor storage', async () => {
    const { device, server } = await openCentarStation({ permission: 'granted' });

    await advanceTime(5000);

    expect(JSON.stringify([server.requests, [...device.storage.items]])).not.toContain('44.7722');
  });
});

describe('map', () => {
  it("shows a tapped marker's address", async () => {
    await openStations();
    await pressControl('Map');

    await pressControl('Čelinac station');

    expect(screen.getByText('Glavna 22')).toBeOnTheScreen();
  });

  it('lists the coordinates when the tiles do not load', async () => {
    await openStations();
    await pressControl('Map');

    await advanceTime(MAP_LOAD_TIMEOUT_MS);

    expect(screen.getByText('44.9000, 17.1910')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('dials the unit', async () => {
    const { device } = await openCentarStation();

    await pressControl('Call');

    expect(device.links.openedUrls).toEqual(['tel:051000101']);
  });

  it('offers the coordinates when no navigation app opens', async () => {
    const { device } = await openCentarStation();
    device.links.unsupportedUrls = /./;

    await pressControl('Route');
    await pressControl('Copy coordinates');

    expect(device.clipboard.copiedTexts).toEqual(['44.7760, 17.1910']);
  });

  it('shows the unit on the map', async () => {
    await openCentarStation();

    await pressControl('Show on map');

    expect(screen.getByTestId('map')).toHaveProp('selectedMarkerId', 'centar');
  });

  it('opens the parent directorate', async () => {
    await openCentarStation();

    await pressControl(/^Directorate,/);

    expect(screen.getByRole('heading', { name: DIRECTORATE.name })).toBeOnTheScreen();
  });

  it('keeps the coordinates visible when the map fails', async () => {
    await openCentarStation();

    await flushUpdates(() => screen.getByTestId('map').props.onError());

    expect(screen.getByText('The map is unavailable')).toBeOnTheScreen();
    expect(screen.getByText('44.7760, 17.1910')).toBeOnTheScreen();
  });
});
