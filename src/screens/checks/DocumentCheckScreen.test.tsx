import { screen } from '@testing-library/react-native';
import { buildErrorReply } from '../../../test/fakes/startFakeServer';
import { enterText, pressControl, renderApp, flushUpdates } from '../../../test/renderApp';

const ROUTE = 'POST /checks/document';
const NOT_LISTED = {
  doc_type: 'passport',
  doc_number: 'B0481126',
  invalid: false,
  invalid_since: null,
  list_updated_at: '2027-01-10T05:00:00Z',
};

async function fillForm(reply, documentNumber = 'b 0481126') {
  const environment = await renderApp();
  environment.server.setReply(ROUTE, reply);
  await pressControl(/^Document check/);
  await pressControl('Passport', 'radio');
  await enterText('Document number', documentNumber);
  return environment;
}

async function runCheck(reply, documentNumber?) {
  const environment = await fillForm(reply, documentNumber);
  await pressControl('Check');
  return environment;
}

it('sends the chosen type and the upper-cased number', async () => {
  const { server } = await runCheck({ body: NOT_LISTED });

  expect(server.getRequests(ROUTE)[0].body).toEqual({
    doc_type: 'passport',
    doc_number: 'B0481126',
  });
});

it('refuses a number that is too short', async () => {
  await runCheck({ body: NOT_LISTED }, '4K7');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter 5 to 15 letters and digits\./);
});

it('keeps the calendar date on a phone west of Greenwich', async () => {
  await runCheck({ body: { ...NOT_LISTED, invalid: true, invalid_since: '2026-03-01' } });

  expect(screen.getByText('Declared invalid on 1 March 2026')).toBeOnTheScreen();
});

it('says that an unlisted document is not thereby confirmed', async () => {
  await runCheck({ body: NOT_LISTED });

  expect(screen.getByText('Not on the invalid list.')).toBeOnTheScreen();
  expect(screen.getByText(/does not confirm that the document is genuine/)).toBeOnTheScreen();
});

it('hints that 13 digits look like a personal number', async () => {
  await fillForm({ body: NOT_LISTED }, '0101990100001');

  expect(screen.getByText(/looks like a personal number/)).toBeOnTheScreen();
});

it('still checks a 13-digit number', async () => {
  const { server } = await runCheck({ body: NOT_LISTED }, '0101990100001');

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it.each([
  ['a Wi-Fi login page', { body: '<html>Sign in</html>' }, 'The server cannot be reached'],
  ["another service's JSON", { body: { login: true } }, 'The server cannot be reached'],
  ['a missing list', buildErrorReply(503, 'dataset_not_imported', 'No list yet.'), 'No list yet.'],
  ['a 429', buildErrorReply(429, 'rate_limited'), 'Too many requests, try later.'],
])('shows %s as a failure and not as a result', async (_name, reply, expected) => {
  await runCheck(reply);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says that the phone is offline', async () => {
  const { device } = await fillForm({ body: NOT_LISTED });
  await flushUpdates(() => device.network.setOnline(false));

  await pressControl('Check');

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('links an invalid document to the stations', async () => {
  await runCheck({ body: { ...NOT_LISTED, invalid: true, invalid_since: '2026-03-01' } });

  await pressControl(/^Found this document/);

  expect(screen.getByRole('radio', { name: 'Stations' })).toBeChecked();
});
