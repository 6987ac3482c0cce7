import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildField,
  buildFormService,
  buildGroup,
  buildPageService,
  buildSmsService,
  createEnvironmentWithServices,
  publishServices,
} from '../../../test/builders/services';
import {
  createEnvironment,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';

const PAGE_TITLE = 'After a road accident';

function pullToRefresh() {
  return flushUpdates(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

it('shows the bundled services on a first launch offline', async () => {
  const environment = createEnvironment();
  environment.device.network.setOnline(false);

  await renderApp(environment);

  expect(screen.getByRole('button', { name: /^Radar violation/ })).toBeOnTheScreen();
});

it('shows the bundled services in Latin script on a Bosnian phone', async () => {
  await renderApp(createEnvironment({ languageTag: 'bs-BA' }));

  expect(screen.getByRole('button', { name: /^Provjera prekršaja/ })).toBeOnTheScreen();
});

it('hides a group without services', async () => {
  await renderApp();

  expect(screen.queryByText('SMS services')).toBeNull();
});

it("replaces the bundled services with the server's", async () => {
  await renderApp(createEnvironmentWithServices(buildPageService()));

  expect(screen.getByRole('button', { name: PAGE_TITLE })).toBeOnTheScreen();
  expect(screen.queryByText('Radar violation')).toBeNull();
});

it("keeps the server's services when a later reply is not a registry", async () => {
  const environment = await renderApp(createEnvironmentWithServices(buildPageService()));
  environment.server.setReply('GET /services', { body: '<html>Wi-Fi login</html>' });

  await relaunchApp(environment);

  expect(screen.getByRole('button', { name: PAGE_TITLE })).toBeOnTheScreen();
});

it('shows a new service after a pull to refresh', async () => {
  const environment = await renderApp();
  publishServices(environment, buildPageService());

  await pullToRefresh();

  expect(screen.getByRole('button', { name: PAGE_TITLE })).toBeOnTheScreen();
});

it('says why a pull to refresh failed', async () => {
  const { device } = await renderApp();
  await flushUpdates(() => device.network.setOnline(false));

  await pullToRefresh();

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('explains a registry without services', async () => {
  await renderApp(createEnvironmentWithServices());

  expect(screen.getByText('No services right now')).toBeOnTheScreen();
});

it('keeps My reports when there are no services', async () => {
  await renderApp(createEnvironmentWithServices());

  expect(screen.getByRole('button', { name: 'My reports' })).toBeOnTheScreen();
});

it('keeps My reports when the citizen services are hidden', async () => {
  const environment = createEnvironment();
  const groups = [buildGroup([buildPageService()], { id: 'guides', title: 'Guides' })];
  environment.server.setReply('GET /services', { body: { groups } });

  await renderApp(environment);

  expect(screen.getByRole('button', { name: 'My reports' })).toBeOnTheScreen();
});

it('opens the emergency numbers from the pinned button', async () => {
  await renderApp();

  await pressControl('Emergency');

  expect(screen.getByRole('button', { name: /^Call Police/ })).toBeOnTheScreen();
});

it.each([
  ['violation_check', 'Radar violation'],
  ['document_check', 'Document check'],
  ['crime_report', 'Report a crime'],
  ['corruption_report', 'Report corruption'],
  ['feedback', 'Praise and complaints'],
  ['my_reports', 'My reports'],
  ['articles', 'News'],
  ['media_contacts', 'Media contacts'],
  ['wanted_notices', 'Wanted notices'],
  ['faq', /FAQ|Frequently/],
  ['live_view', 'Live view'],
  ['units', 'Police units'],
  ['emergency', 'Emergency'],
  ['sms_services', 'SMS services'],
])('opens the built-in screen %s', async (screenName, expectedHeading) => {
  const service = buildPageService({ kind: 'screen', config: { screen: screenName } });
  await renderApp(createEnvironmentWithServices(service));

  await pressControl(PAGE_TITLE);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('opens the article category that a service names', async () => {
  const { server } = await renderApp();

  await pressControl('Jobs and tenders');

  expect(server.getRequests('GET /articles').at(-1).params.category).toBe('competition');
});

it('opens a valid service among services that it cannot read', async () => {
  await renderApp(
    createEnvironmentWithServices(
      buildSmsService({}, { id: 'payment', kind: 'payment' }),
      buildFormService([buildField({ type: 'signature' })]),
      buildSmsService({ param_regex: '[A-' }),
      buildPageService({ icon: 'no-such-icon', color: 'magenta', layout: 'banner' }),
    ),
  );

  await pressControl(PAGE_TITLE);

  expect(screen.getByTestId('web-view').props.source.html).toContain('hazard lights');
});
