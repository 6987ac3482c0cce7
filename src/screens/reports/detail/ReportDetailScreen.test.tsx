import { screen } from '@testing-library/react-native';
import {
  buildFailedReport,
  buildMessage,
  buildReport,
  buildReview,
  buildSentReport,
  listStoredReports,
  POLICE_QUESTION,
  REFERENCE,
} from '../../../../test/builders/reports';
import { buildErrorReply } from '../../../../test/fakes/startFakeServer';
import {
  advanceTime,
  enterText,
  pressControl,
  relaunchApp,
  flushUpdates,
} from '../../../../test/renderApp';
import { createReportEnvironment, openMyReports } from '../../../../test/reportSteps';

const STATUS_ROUTE = 'GET /report-status';
const MESSAGE_ROUTE = 'POST /report-messages';
const REPLY_TEXT = 'It was A12-E-345.';
const DAY_MS = 24 * 60 * 60 * 1000;

async function openDetail(
  report,
  { review = buildReview({ messages: [buildMessage()] }), isOnline = true } = {},
) {
  const environment = createReportEnvironment(report);
  environment.server.setReply('POST /reports', 'hang');
  environment.server.setReply(STATUS_ROUTE, { body: review });
  environment.device.network.setOnline(isOnline);
  await openMyReports(environment);
  await pressControl(/^Crime report/);
  return environment;
}

async function reopenAfterRelaunch(environment, whileClosed?) {
  await relaunchApp(environment, whileClosed);
  await pressControl(/^My reports/);
  await pressControl(/^Crime report/);
}

function acceptReplies(server) {
  server.setReply(MESSAGE_ROUTE, ({ body }) => ({
    status: 201,
    body: buildReview({ messages: [buildMessage(), buildMessage({ ...body, author: 'citizen' })] }),
  }));
}

async function sendReply() {
  await enterText('Write a reply', REPLY_TEXT);
  await pressControl('Send reply');
}

describe('an unsent report', () => {
  it('shows what was entered', async () => {
    const values = { placeText: 'Car park', photos: ['a.jpg'] };

    await openDetail(buildReport({ values }), { isOnline: false });

    expect(screen.getByText('Car park')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });

  it('has no Delete while it is sending', async () => {
    await openDetail(buildReport());

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  it('marks the missing photo in the form after Edit', async () => {
    const report = buildFailedReport({
      values: { photos: ['a.jpg'] },
      deliveryError: { reason: 'photo_missing' },
    });
    const { device } = await openDetail(report);
    device.photoStorage.files.clear();

    await pressControl('Edit');

    expect(screen.getByText('Missing')).toBeOnTheScreen();
  });

  it('warns after Edit that an unconfirmed version may have arrived', async () => {
    await openDetail(buildFailedReport());

    await pressControl('Edit');

    expect(screen.getByText(/^The police may already have the earlier version/)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it.each([
    [/^It was not sent to the police/, buildReport()],
    [/the police may have it/, buildFailedReport()],
    [/^The police keep the report. You will no longer be able to read/, buildSentReport()],
  ])('explains %s', async (expected, report) => {
    await openDetail(report, { isOnline: false });

    await pressControl('Delete');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('removes the report and returns to the list', async () => {
    const { device } = await openDetail(buildSentReport());
    await pressControl('Delete');

    await pressControl('Delete report');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
    expect(listStoredReports(device)).toEqual([]);
  });
});

describe('a sent report', () => {
  it('shows its reference and progress', async () => {
    await openDetail(buildSentReport());

    expect(screen.getByRole('heading', { name: REFERENCE })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^In review, Today/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Closed, not yet')).toBeOnTheScreen();
  });

  it('copies its reference', async () => {
    const { device } = await openDetail(buildSentReport());

    await pressControl('Copy reference code, R 2 0 2 7 4 8 0 1 8 4');

    expect(device.clipboard.copiedTexts).toEqual([REFERENCE]);
  });

  it('says when there are no messages', async () => {
    await openDetail(buildSentReport(), { review: buildReview() });

    expect(screen.getByText(/^No messages yet/)).toBeOnTheScreen();
  });

  it('keeps its messages for a launch offline, and says that they may be outdated', async () => {
    const environment = await openDetail(buildSentReport());

    await reopenAfterRelaunch(environment, () => environment.device.network.setOnline(false));

    expect(screen.getByText(POLICE_QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(/^This is the last saved state/)).toBeOnTheScreen();
  });

  it('keeps its messages when the server no longer finds it', async () => {
    const { server } = await openDetail(buildSentReport());
    server.setReply(STATUS_ROUTE, buildErrorReply(404, 'not_found'));

    await advanceTime(30_000);

    expect(screen.getByText(POLICE_QUESTION)).toBeOnTheScreen();
    expect(screen.getByText(/^The server cannot find this report/)).toBeOnTheScreen();
  });

  it('shows a message that arrives while it is open', async () => {
    const { server } = await openDetail(buildSentReport(), { review: buildReview() });
    server.setReply(STATUS_ROUTE, { body: buildReview({ messages: [buildMessage()] }) });

    await advanceTime(30_000);

    expect(screen.getByText(POLICE_QUESTION)).toBeOnTheScreen();
  });

  it('is not polled in the background', async () => {
    const { device, server } = await openDetail(buildSentReport());
    await flushUpdates(() => device.lifecycle.setForeground(false));
    const expected = server.getRequests(STATUS_ROUTE).length;

    await advanceTime(120_000);

    expect(server.getRequests(STATUS_ROUTE)).toHaveLength(expected);
  });

  it('is refreshed once and not polled when it was closed long ago', async () => {
    const changedAt = Date.now() - 60 * DAY_MS;
    const review = buildReview({ status: 'closed', changedAt });
    const receipt = { reference: REFERENCE, confirmedAt: changedAt, isEarlierVersion: false };
    const { server } = await openDetail(buildSentReport({ review, receipt }), { review });

    await advanceTime(120_000);

    expect(server.getRequests(STATUS_ROUTE)).toHaveLength(1);
  });
});

describe('a reply', () => {
  it('joins the messages once the server has it', async () => {
    const { server } = await openDetail(buildSentReport());
    acceptReplies(server);

    await sendReply();

    expect(screen.getByText(REPLY_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(/Not sent|Sending…/)).toBeNull();
  });

  it('is not shown as sent after a Wi-Fi login page', async () => {
    const { server } = await openDetail(buildSentReport());
    server.setReply(MESSAGE_ROUTE, { body: '<html>Sign in</html>' });

    await sendReply();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('keeps its text and id for Retry after a relaunch', async () => {
    const environment = await openDetail(buildSentReport());
    await sendReply();
    await reopenAfterRelaunch(environment, () => acceptReplies(environment.server));

    await pressControl('Retry');

    const [first, second] = environment.server.getRequests(MESSAGE_ROUTE);
    expect(second.body).toEqual({ id: first.body.id, text: REPLY_TEXT });
  });

  it('returns to the input on Edit', async () => {
    await openDetail(buildSentReport());
    await sendReply();

    await pressControl('Edit');

    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(REPLY_TEXT);
  });

  it('keeps typed text across a relaunch', async () => {
    const environment = await openDetail(buildSentReport());
    await enterText('Write a reply', REPLY_TEXT);

    await reopenAfterRelaunch(environment);

    expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue(REPLY_TEXT);
  });

  it.each([
    ['blank', '  '],
    ['over 2000 characters', 'a'.repeat(2001)],
  ])('cannot be sent while it is %s', async (_name, text) => {
    await openDetail(buildSentReport());

    await enterText('Write a reply', text);

    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });
});
