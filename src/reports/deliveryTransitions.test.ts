import {
  ACCEPTED_REPLY,
  acceptReports,
  buildReport,
  buildReview,
  getParts,
  listStoredReports,
  REFERENCE,
  REPORT_TEXT,
} from '../../test/builders/reports';
import { buildErrorReply } from '../../test/fakes/startFakeServer';
import { createEnvironment } from '../../test/renderApp';
import {
  advanceTime,
  createOfflineEnvironment,
  PHOTOS,
  ROUTE,
  startQueue,
} from '../../test/startQueue';
import { startReportRuntime } from '../../test/startReportRuntime';

afterEach(() => jest.clearAllTimers());

describe('an attempt', () => {
  it.each([200, 201])('marks the report sent on status %d with a reference', async status => {
    const { device } = await startQueue({ ...ACCEPTED_REPLY, status });

    expect(listStoredReports(device)).toMatchObject([
      { status: 'sent', receipt: { reference: REFERENCE } },
    ]);
  });

  it('deletes the photo files of a sent report', async () => {
    const { device } = await startQueue(ACCEPTED_REPLY);

    expect(device.photoStorage.files.size).toBe(0);
  });

  it('keeps the photo files while the sent status cannot be stored', async () => {
    const environment = createEnvironment();
    environment.device.storage.isFull = true;

    const { device, getReport } = await startQueue(ACCEPTED_REPLY, undefined, environment);

    expect([getReport().status, device.photoStorage.files.size]).toEqual(['sent', 2]);
  });

  it.each([
    ['a lost connection', 'drop'],
    ['status 500', buildErrorReply(500, 'internal')],
    ['a Wi-Fi login page', { status: 200, body: '<html>Sign in</html>' }],
    ['a malformed reference', { status: 201, body: { reference: 'R-27-1' } }],
    ['status 202', { ...ACCEPTED_REPLY, status: 202 }],
  ])('queues the report again with its text and photos after %s', async (_name, reply) => {
    const { device } = await startQueue(reply);

    expect(listStoredReports(device)).toMatchObject([
      { status: 'queued', receipt: null, values: { text: REPORT_TEXT } },
    ]);
    expect([...device.photoStorage.files.keys()]).toEqual(PHOTOS);
  });

  it('queues the report again when the phone goes offline during the upload', async () => {
    const { device, getReport } = await startQueue('hang');

    device.network.setOnline(false);
    await advanceTime(60_000);

    expect(getReport().status).toBe('queued');
  });

  it('doubles the backoff up to five minutes', async () => {
    const requestTimes = [];

    await startQueue(() => (requestTimes.push(Date.now()), 'drop'));
    await advanceTime(1_110_000);

    const delays = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delays).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('repeats the report part byte for byte after a dropped reply and a relaunch', async () => {
    const queue = await startQueue('drop');
    queue.runtime.stop();
    acceptReports(queue.server);

    await startReportRuntime(queue);
    await advanceTime(2000);

    const parts = queue.server.getRequests(ROUTE).flatMap(request => getParts(request, 'report'));
    expect(parts).toEqual([queue.report.reportPart, queue.report.reportPart]);
  });

  it('waits for Retry-After after status 429', async () => {
    const { countRequests } = await startQueue({ status: 429, headers: { 'retry-after': '720' } });

    await advanceTime(719_999);
    const countBefore = countRequests();
    await advanceTime(1);

    expect([countBefore, countRequests()]).toEqual([1, 2]);
  });

  it('fails as unconfirmed after 30 s without progress', async () => {
    const { getReport } = await startQueue('hang');

    await advanceTime(29_999);
    const statusBefore = getReport().status;
    await advanceTime(1);

    expect(statusBefore).toBe('sending');
    expect(getReport()).toMatchObject({
      status: 'failed',
      deliveryError: { reason: 'unconfirmed' },
    });
  });

  it('continues past 30 s while the upload makes progress', async () => {
    const { server, getReport } = await startQueue('hang');

    await advanceTime(25_000);
    server.getRequests(ROUTE)[0].reportUploadProgress(0.2);
    await advanceTime(25_000);

    expect(getReport().status).toBe('sending');
  });

  it('does not count background time as a stall', async () => {
    const { device, getReport } = await startQueue('hang');

    device.lifecycle.setForeground(false);
    await advanceTime(120_000);

    expect(getReport().status).toBe('sending');
  });

  it('is repeated at foreground after the app was suspended', async () => {
    const { device, server, getReport } = await startQueue('hang');
    device.lifecycle.setForeground(false);
    acceptReports(server);

    device.lifecycle.setForeground(true);
    await advanceTime();

    expect(getReport().status).toBe('sent');
  });

  it('is repeated once at launch after the app was killed', async () => {
    const queue = await startQueue('hang');
    queue.runtime.stop();
    acceptReports(queue.server);

    await startReportRuntime(queue);
    await advanceTime(60_000);

    expect(listStoredReports(queue.device)).toMatchObject([{ status: 'sent' }]);
    expect(queue.countRequests()).toBe(2);
  });

  it("fails with the server's messages after another 4xx", async () => {
    const body = { code: 'validation_failed', message: 'Invalid.', fields: { text: 'Too short.' } };

    const { getReport } = await startQueue({ status: 422, body });

    expect(getReport()).toMatchObject({
      status: 'failed',
      deliveryError: { reason: 'rejected', serverMessage: 'Invalid. Too short.' },
    });
  });

  it('fails without a request when a photo file is missing', async () => {
    const queue = await startQueue(ACCEPTED_REPLY, undefined, createOfflineEnvironment());
    queue.device.photoStorage.files.delete('b.jpg');

    queue.device.network.setOnline(true);
    await advanceTime();

    expect([queue.getReport().deliveryError, queue.countRequests()]).toEqual([
      { reason: 'photo_missing' },
      0,
    ]);
  });
});

describe('a conflict with an earlier version', () => {
  const CONFLICT = buildErrorReply(409, 'report_conflict');

  it('recovers the reference and keeps the edited text as a reply draft', async () => {
    const environment = createEnvironment();
    environment.server.setReply('GET /report-status', { body: buildReview() });

    const { getReport } = await startQueue(CONFLICT, buildReport(), environment);

    expect(getReport()).toMatchObject({
      status: 'sent',
      receipt: { reference: REFERENCE, isEarlierVersion: true },
      replyDraft: REPORT_TEXT,
    });
  });

  it('stays queued until the reference can be read', async () => {
    const { getReport } = await startQueue(CONFLICT);

    expect(getReport().status).toBe('queued');
  });
});
