import { screen } from '@testing-library/react-native';
import {
  ACCEPTED_REPLY,
  acceptReports,
  buildReview,
  REFERENCE,
  REPORT_TEXT,
} from '../../../test/builders/reports';
import { buildErrorReply } from '../../../test/fakes/startFakeServer';
import { advanceTime, enterText, pressControl, flushUpdates } from '../../../test/renderApp';
import { openCrimeForm, submitDescription } from '../../../test/reportSteps';

const expectHeading = (name: string) =>
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

async function submitWithReply(reply) {
  const environment = await openCrimeForm();
  environment.server.setReply('POST /reports', reply);
  await submitDescription();
  return environment;
}

async function submitOffline() {
  const environment = await openCrimeForm();
  await flushUpdates(() => environment.device.network.setOnline(false));
  await submitDescription();
  return environment;
}

it('copies the reference of a sent report', async () => {
  const { device } = await submitWithReply(ACCEPTED_REPLY);

  await pressControl('Copy reference code');

  expect(device.clipboard.copiedTexts).toEqual([REFERENCE]);
});

it('says that a report without contact details was anonymous', async () => {
  await submitWithReply(ACCEPTED_REPLY);

  expect(screen.getByText(/^It was sent anonymously/)).toBeOnTheScreen();
});

it('does not call a report with contact details anonymous', async () => {
  await openCrimeForm();
  await enterText('Name', 'Ana');

  await submitDescription();

  expect(screen.getByText(/^Quote this code/)).toBeOnTheScreen();
});

it('returns to Home on Done', async () => {
  await submitWithReply(ACCEPTED_REPLY);

  await pressControl('Done');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows the upload progress', async () => {
  const { server } = await submitWithReply('hang');

  await flushUpdates(() => server.getRequests('POST /reports')[0].reportUploadProgress(0.42));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 42 });
});

it('does not show a fully uploaded report as sent before the reply', async () => {
  const { server } = await submitWithReply('hang');

  await flushUpdates(() => server.getRequests('POST /reports')[0].reportUploadProgress(1));

  expect(screen.getByText('Waiting for confirmation…')).toBeOnTheScreen();
});

it('says that the police do not have a report that was submitted offline', async () => {
  await submitOffline();

  expect(screen.getByText(/^The police do not have it yet/)).toBeOnTheScreen();
});

it('turns from queued into sent at reconnect', async () => {
  const { device } = await submitOffline();

  await flushUpdates(() => device.network.setOnline(true));

  expectHeading('Report sent');
});

it('opens My reports from a queued report', async () => {
  await submitOffline();

  await pressControl('My reports');

  expect(screen.getByRole('button', { name: /^Crime report, Queued/ })).toBeOnTheScreen();
});

it('claims only a missing confirmation after a dropped reply', async () => {
  await submitWithReply('drop');

  expect(screen.getByText(/^The police have not confirmed it yet/)).toBeOnTheScreen();
});

it('shows the rate limit and the time of the next attempt', async () => {
  await submitWithReply({ status: 429, headers: { 'retry-after': '720' } });

  expectHeading('Too many requests, try later.');
  expect(screen.getByText(/is sent after \d\d:\d\d/)).toBeOnTheScreen();
});

it('sends an unconfirmed report on Retry', async () => {
  const { server } = await submitWithReply('hang');
  await advanceTime(30_000);
  expectHeading('Delivery not confirmed');
  acceptReports(server);

  await pressControl('Retry');

  expectHeading('Report sent');
});

it("opens a rejected report in its form with the server's reason", async () => {
  await submitWithReply(buildErrorReply(422, 'validation_failed', 'The photo is not an image.'));

  await pressControl('Edit');

  expect(screen.getByText('The photo is not an image.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(REPORT_TEXT);
});

it('offers the edited text as a reply when the police hold the earlier version', async () => {
  const editedText = `${REPORT_TEXT} It was a white van.`;
  const { server } = await submitWithReply('hang');
  await advanceTime(30_000);
  server.setReply('POST /reports', buildErrorReply(409, 'report_conflict'));
  server.setReply('GET /report-status', { body: buildReview() });
  await pressControl('Edit');

  await submitDescription(editedText);
  expectHeading('The police already have the earlier version');
  await pressControl('View my report');

  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(editedText);
});
