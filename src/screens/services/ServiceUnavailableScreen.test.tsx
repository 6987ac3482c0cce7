import { screen } from '@testing-library/react-native';
import {
  buildPageService,
  createEnvironmentWithServices,
  publishServices,
} from '../../../test/builders/services';
import { pressControl, renderApp } from '../../../test/renderApp';

const PAUSED_SERVICE = buildPageService({ status: 'paused', status_message: 'Back on Monday.' });

it("shows the staff's message for a paused service", async () => {
  await renderApp(createEnvironmentWithServices(PAUSED_SERVICE));

  await pressControl('After a road accident, Paused');

  expect(screen.getByText('Back on Monday.')).toBeOnTheScreen();
});

it('asks for an update when a service needs a newer app', async () => {
  await renderApp(createEnvironmentWithServices(buildPageService({ min_app_version: '99.0.0' })));

  await pressControl('After a road accident, Update');

  expect(screen.getByRole('heading', { name: 'Update the app' })).toBeOnTheScreen();
});

it("opens the app's store page for the update", async () => {
  const environment = createEnvironmentWithServices(
    buildPageService({ min_app_version: '99.0.0' }),
  );
  environment.device.platform = 'android';
  await renderApp(environment);
  await pressControl('After a road accident, Update');

  await pressControl('Open the store');

  expect(environment.device.links.openedUrls).toEqual([expect.stringContaining('play.google.com')]);
});

it('opens a service that has resumed since Home was refreshed', async () => {
  const environment = await renderApp(createEnvironmentWithServices(PAUSED_SERVICE));
  publishServices(environment, buildPageService());

  await pressControl('After a road accident, Paused');

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});

it('says that a service was hidden since Home was refreshed', async () => {
  const environment = await renderApp(createEnvironmentWithServices(buildPageService()));
  publishServices(environment);

  await pressControl('After a road accident');

  expect(screen.getByText('This service is no longer available')).toBeOnTheScreen();
});

it('returns to Home', async () => {
  await renderApp(createEnvironmentWithServices(PAUSED_SERVICE));
  await pressControl('After a road accident, Paused');

  await pressControl('Back to Home');

  expect(screen.getByRole('heading', { name: 'How can we help?' })).toBeOnTheScreen();
});
