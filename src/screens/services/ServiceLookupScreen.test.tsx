import { screen } from '@testing-library/react-native';
import {
  buildLookupService,
  createEnvironmentWithServices,
  publishServices,
} from '../../../test/builders/services';
import { buildErrorReply } from '../../../test/fakes/startFakeServer';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';

const LOOKUP_ROUTE = 'POST /services/document-ready/lookup';

const FOUND_REPLY = {
  body: {
    result_values: [{ label: 'Status', value: 'Ready for collection' }],
    list_updated_at: '2027-01-10T06:00:00Z',
  },
};

async function openLookup(reply) {
  const environment = await renderApp(createEnvironmentWithServices(buildLookupService()));
  environment.server.setReply(LOOKUP_ROUTE, reply);
  await pressControl('Is my document ready?');
  return environment;
}

async function submitNumber(applicationNumber = 'ZD2027001842') {
  await enterText('Application number', applicationNumber);
  await pressControl('Check');
}

it('shows the row that matches', async () => {
  await openLookup(FOUND_REPLY);

  await submitNumber();

  expect(screen.getByText('Ready for collection')).toBeOnTheScreen();
});

it('sends the normalized answers', async () => {
  const { server } = await openLookup(FOUND_REPLY);

  await submitNumber(' zd-2027/001842 ');

  expect(server.getRequests(LOOKUP_ROUTE)).toMatchObject([
    { body: { answers: { application: 'ZD2027001842' } } },
  ]);
});

it('requires every field', async () => {
  const { server } = await openLookup(FOUND_REPLY);

  await pressControl('Check');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(server.getRequests(LOOKUP_ROUTE)).toEqual([]);
});

it('stores neither the answers nor the result', async () => {
  const { device } = await openLookup(FOUND_REPLY);
  const setItem = jest.spyOn(device.storage, 'setItem');

  await submitNumber();
  await advanceTime(2000);

  expect(JSON.stringify(setItem.mock.calls)).not.toMatch(/ZD2027001842|Ready for collection/);
});

it('empties the form for another check', async () => {
  await openLookup(FOUND_REPLY);
  await submitNumber();

  await pressControl('Check another');

  expect(screen.getByLabelText('Application number')).toHaveDisplayValue('');
});

it.each([
  ['no row matches', buildErrorReply(404, 'not_found'), 'No application has this number.'],
  [
    'the dataset was never imported',
    buildErrorReply(503, 'dataset_not_imported', 'The list is not available yet.'),
    'The list is not available yet.',
  ],
  ['the limit is reached', buildErrorReply(429, 'rate_limited'), 'Too many requests, try later.'],
  ['the server fails', buildErrorReply(500, 'internal'), 'The server cannot be reached'],
  ['the reply is not a result', { body: { items: [] } }, 'The server cannot be reached'],
])('explains that %s', async (_name, reply, expectedText) => {
  await openLookup(reply);

  await submitNumber();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('explains that the phone is offline', async () => {
  const { device } = await openLookup(FOUND_REPLY);
  await flushUpdates(() => device.network.setOnline(false));

  await submitNumber();

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('repeats a failed lookup on Retry', async () => {
  const { server } = await openLookup('drop');
  await submitNumber();
  server.setReply(LOOKUP_ROUTE, FOUND_REPLY);

  await pressControl('Retry');

  expect(screen.getByText('Ready for collection')).toBeOnTheScreen();
});

it('shows the paused state when the service was paused while it was open', async () => {
  const environment = await openLookup(buildErrorReply(409, 'service_paused'));
  publishServices(environment, buildLookupService({ status: 'paused' }));

  await submitNumber();

  expect(screen.getByText('This service is paused')).toBeOnTheScreen();
});

it('does not report a missing row when the service was hidden while it was open', async () => {
  const environment = await openLookup(buildErrorReply(404, 'not_found'));
  publishServices(environment);

  await submitNumber();

  expect(screen.getByText('This service is no longer available')).toBeOnTheScreen();
});
