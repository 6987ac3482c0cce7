import { screen } from '@testing-library/react-native';
import { buildPageService, createEnvironmentWithServices } from '../../../test/builders/services';
import { pressControl, relaunchApp, renderApp } from '../../../test/renderApp';

async function openPageOffline() {
  const environment = await renderApp(createEnvironmentWithServices(buildPageService()));
  await relaunchApp(environment, () => environment.device.network.setOnline(false));
  await pressControl('After a road accident');
}

it('opens a page offline that was never opened before', async () => {
  await openPageOffline();

  expect(screen.getByTestId('web-view').props.source.html).toContain('hazard lights');
});

it('says when an offline page was last updated', async () => {
  await openPageOffline();

  expect(screen.getByText(/^Offline – last updated at/)).toBeOnTheScreen();
});

it('opens a link service in the in-app browser', async () => {
  const url = 'https://example.org/roads';
  const service = buildPageService({ title: 'Road conditions', kind: 'link', config: { url } });
  await renderApp(createEnvironmentWithServices(service));

  await pressControl('Road conditions');

  expect(screen.getByTestId('web-view').props.source).toEqual({ uri: url });
});
