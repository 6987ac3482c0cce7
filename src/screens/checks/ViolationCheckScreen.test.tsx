import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildErrorReply } from '../../../test/fakes/startFakeServer';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';
import { releaseConfig } from '../../config/releaseConfig';

const ROUTE = 'POST /checks/violation';
const VIOLATION = {
  ref: 'RK2027004518',
  plate: 'A12-E-345',
  occurred_at: '2027-01-04T14:32:08+01:00',
  location_text: 'M-16, Klašnice',
  speed_kmh: 78,
  limit_kmh: 50,
  photo_url: '/v1/violation-photos/a.jpg?expires=1&signature=s',
  fine_amount: 100,
};

const PHOTO_ROUTE = `GET ${releaseConfig.apiUrl}${VIOLATION.photo_url}`;
const PHOTO_REPLY = {
  body: Uint8Array.of(1, 2, 3).buffer,
  headers: { 'content-type': 'image/jpeg' },
};

async function fillForm(reply, plate = 'a12 e 345') {
  const environment = await renderApp();
  environment.server.setReply(ROUTE, reply);
  environment.server.setReply(PHOTO_ROUTE, PHOTO_REPLY);
  await pressControl(/^Radar violation/);
  await enterText('Violation number', 'rk-2027004518');
  await enterText('Licence plate', plate);
  return environment;
}

async function runCheck(reply, plate?) {
  const environment = await fillForm(reply, plate);
  await pressControl('Check');
  return environment;
}

it.each(['a12 k 345', 'A12-K-345', 'А12–К–345'])('sends the plate %s normalized', async plate => {
  const { server } = await runCheck({ body: VIOLATION }, plate);

  expect(server.getRequests(ROUTE)[0].body).toEqual({ ref: 'RK2027004518', plate: 'A12K345' });
});

it('sends nothing while a field is invalid', async () => {
  const { server } = await runCheck({ body: VIOLATION }, '');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter 2 to 15 letters and digits/);
  expect(server.getRequests(ROUTE)).toEqual([]);
});

it('is busy while it waits', async () => {
  await runCheck('hang');

  expect(screen.getByRole('button', { name: 'Check' })).toBeBusy();
});

it('sends one request for a double tap', async () => {
  const { server } = await fillForm('hang');
  const button = screen.getByRole('button', { name: 'Check' });

  await flushUpdates(() => [button, button].forEach(each => fireEvent.press(each)));

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it.each(['78', '50', 'M-16, Klašnice', '100.00 KM'])('shows %s in the result', async text => {
  await runCheck({ body: VIOLATION });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it("shows the camera's local time on a phone in another time zone", async () => {
  await runCheck({ body: VIOLATION });

  expect(screen.getByText('4 Jan 2027, 14:32')).toBeOnTheScreen();
});

it('says so when the violation has no photo', async () => {
  await runCheck({ body: { ...VIOLATION, photo_url: null } });

  expect(screen.getByText('This violation has no photo.')).toBeOnTheScreen();
});

it("shows the photo from memory, past the phone's image cache", async () => {
  await runCheck({ body: VIOLATION });

  const photo = within(screen.getByRole('button', { name: 'Zoom the photo' })).UNSAFE_getByType(
    Image,
  );

  expect(photo.props.source).toEqual({ uri: 'data:image/jpeg;base64,AQID' });
});

it('loads the photo on Retry after its download failed', async () => {
  const { server } = await fillForm({ body: VIOLATION });
  server.setReply(PHOTO_ROUTE, 'drop');
  await pressControl('Check');
  server.setReply(PHOTO_ROUTE, PHOTO_REPLY);

  await pressControl('Retry');

  expect(screen.getByRole('button', { name: 'Zoom the photo' })).toBeOnTheScreen();
});

it('says so when the zoomed photo cannot be loaded', async () => {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, _onSize, onError) => onError());
  await runCheck({ body: VIOLATION });

  await pressControl('Zoom the photo');

  expect(screen.getByText('Photo unavailable')).toBeOnTheScreen();
});

it("closes the zoomed photo on Android's Back", async () => {
  await runCheck({ body: VIOLATION });
  await pressControl('Zoom the photo');

  await flushUpdates(() =>
    fireEvent(screen.getByRole('button', { name: 'Close' }), 'requestClose'),
  );

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('writes neither the input nor the result to storage', async () => {
  const { device } = await runCheck({ body: VIOLATION });

  await advanceTime(5000);

  expect([...device.storage.items.values()].join()).not.toMatch(/2027004518|A12|data:image/);
});

it.each([
  [buildErrorReply(404, 'not_found'), 'No violation matches these details.'],
  [buildErrorReply(429, 'rate_limited'), 'Too many requests, try later.'],
  [buildErrorReply(500, 'internal'), 'The server cannot be reached'],
])('explains the failure %j', async (reply, expected) => {
  await runCheck(reply);

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

it('shows the result after Retry', async () => {
  const { server } = await runCheck('drop');
  server.setReply(ROUTE, { body: VIOLATION });

  await pressControl('Retry');

  expect(screen.getByText('Violation RK2027004518')).toBeOnTheScreen();
});

it('clears a failure when a field is edited', async () => {
  await runCheck(buildErrorReply(404, 'not_found'));

  await enterText('Licence plate', 'A12-E-346');

  expect(screen.queryByText('No violation matches these details.')).toBeNull();
});

it('clears the number for another check', async () => {
  await runCheck({ body: VIOLATION });

  await pressControl('Check another');

  expect(screen.getByLabelText('Violation number')).toHaveDisplayValue('');
});
