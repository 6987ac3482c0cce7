import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  buildPageService,
  buildSmsService,
  createEnvironmentWithServices,
  publishServices,
} from '../../../test/builders/services';
import { enterText, pressControl, relaunchApp, renderApp } from '../../../test/renderApp';

const POINTS_SERVICE = buildSmsService(
  { keyword: 'BODOVI', param_hint: 'Driving licence number' },
  { id: 'penalty-points', title: 'Penalty points' },
);

async function openFines(...services) {
  const environment = await renderApp(createEnvironmentWithServices(...services));
  await pressControl('Fines and payments');
  return environment;
}

async function sendParameter(parameter) {
  await enterText('Violation number', parameter);
  await pressControl('Send');
}

it("opens the composer with an encoded space and the platform's separator", async () => {
  const { device } = await openFines(buildSmsService());

  await sendParameter('0012345678');

  const separator = Platform.select({ ios: '&', android: '?' });
  expect(device.links.openedUrls).toEqual([`sms:091000100${separator}body=KAZNE%200012345678`]);
});

it('keeps the characters of a parameter inside the body', async () => {
  const { device } = await openFines(buildSmsService({ param_regex: undefined }));

  await sendParameter('a&b=#1');

  expect(device.links.openedUrls[0]).toMatch(/body=KAZNE%20a%26b%3D%231$/);
});

it('previews the message as it is typed', async () => {
  await openFines(buildSmsService());

  await enterText('Violation number', 'RK20');

  expect(screen.getByText('KAZNE RK20')).toBeOnTheScreen();
});

it('normalizes a parameter that does not match as typed', async () => {
  await openFines(buildSmsService());

  await enterText('Violation number', 'ак 2027-004518');

  expect(screen.getByText('KAZNE AK2027004518')).toBeOnTheScreen();
});

it.each([
  ['RK20', 'This is not in the expected format.'],
  ['РК2027004518', 'Use Latin letters.'],
])('refuses the parameter %s', async (parameter, expectedMessage) => {
  const { device } = await openFines(buildSmsService());

  await sendParameter(parameter);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(device.links.openedUrls).toEqual([]);
});

it('disables Send until a parameter is typed', async () => {
  await openFines(buildSmsService());

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('sends the keyword alone for a service without a parameter', async () => {
  const { device } = await openFines(buildSmsService({ param_hint: undefined }));

  await pressControl('Send');

  expect(device.links.openedUrls[0]).toMatch(/body=KAZNE$/);
});

it("shows the service's note", async () => {
  await openFines(buildSmsService({ note_text: 'A message costs 0.20 KM.' }));

  expect(screen.getByText('A message costs 0.20 KM.')).toBeOnTheScreen();
});

it('lists the tapped service first', async () => {
  await openFines(POINTS_SERVICE, buildSmsService());

  expect(screen.getAllByText(/^(KAZNE|BODOVI)$/)[0]).toHaveTextContent('KAZNE');
});

it("shows a paused service's message in place of its form", async () => {
  const pausedService = { ...POINTS_SERVICE, status: 'paused', status_message: 'Back on Monday.' };

  await openFines(buildSmsService(), pausedService);

  expect(screen.getByText('Back on Monday.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Driving licence number')).toBeNull();
});

it('offers to copy the message and then the number when the device cannot send SMS', async () => {
  const { device } = await openFines(buildSmsService());
  device.links.unsupportedUrls = /^sms:/;

  await sendParameter('0012345678');
  await pressControl('Copy message');
  await pressControl('Send');
  await pressControl('Copy number');

  expect(device.clipboard.copiedTexts).toEqual(['KAZNE 0012345678', '091000100']);
});

it('opens the composer offline', async () => {
  const environment = await renderApp(createEnvironmentWithServices(buildSmsService()));
  await relaunchApp(environment, () => environment.device.network.setOnline(false));
  await pressControl('Fines and payments');

  await sendParameter('0012345678');

  expect(environment.device.links.openedUrls).toHaveLength(1);
});

it('says when every SMS service has been hidden', async () => {
  const environment = await renderApp(createEnvironmentWithServices(buildSmsService()));
  publishServices(environment, buildPageService());

  await pressControl('Fines and payments');

  expect(screen.getByText('No SMS services right now')).toBeOnTheScreen();
});
