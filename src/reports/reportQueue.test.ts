import {
  ACCEPTED_REPLY,
  buildFailedReport,
  buildReport,
  getSubmissions,
  storeReports,
} from '../../test/builders/reports';
import { createEnvironment } from '../../test/renderApp';
import { advanceTime, createOfflineEnvironment, startQueue } from '../../test/startQueue';

afterEach(() => jest.clearAllTimers());

describe('a queued report', () => {
  it('waits while the phone is offline', async () => {
    const { getReport } = await startQueue(
      ACCEPTED_REPLY,
      buildReport(),
      createOfflineEnvironment(),
    );

    await advanceTime(60_000);

    expect(getReport()).toMatchObject({ status: 'queued', wasAttempted: false });
  });

  it('is sent at reconnect', async () => {
    const queue = await startQueue(ACCEPTED_REPLY, buildReport(), createOfflineEnvironment());

    queue.device.network.setOnline(true);
    await advanceTime();

    expect(queue.getReport().status).toBe('sent');
  });

  it('is sent at launch although no network event fires', async () => {
    const { getReport } = await startQueue(ACCEPTED_REPLY);

    expect(getReport().status).toBe('sent');
  });

  it('waits in the background and is sent at foreground', async () => {
    const environment = createEnvironment();
    environment.device.lifecycle.setForeground(false);
    const queue = await startQueue(ACCEPTED_REPLY, buildReport(), environment);
    const backgroundStatus = queue.getReport().status;

    queue.device.lifecycle.setForeground(true);
    await advanceTime();

    expect([backgroundStatus, queue.getReport().status]).toEqual(['queued', 'sent']);
  });

  it('is sent alone, oldest first', async () => {
    const environment = createEnvironment();
    const oldest = buildReport({ editedAt: Date.now() - 1000 });
    storeReports(environment.device, buildReport());

    const { server } = await startQueue('hang', oldest, environment);

    expect(getSubmissions(server)).toMatchObject([{ local_id: oldest.localId }]);
  });

  it.each([
    ['failed', () => buildFailedReport({ editedAt: 1 })],
    ['backing off', () => buildReport({ editedAt: 1, nextAttemptAt: Date.now() + 60_000 })],
  ])('is not blocked by an older report that is %s', async (_name, buildOlder) => {
    const environment = createEnvironment();
    storeReports(environment.device, buildOlder());

    const { server, report } = await startQueue(ACCEPTED_REPLY, buildReport(), environment);

    expect(getSubmissions(server)).toMatchObject([{ local_id: report.localId }]);
  });

  it('is not held back by a clock that was set back', async () => {
    const report = buildReport({ nextAttemptAt: Date.now() + 3_600_000 });

    const { getReport } = await startQueue(ACCEPTED_REPLY, report);

    expect(getReport().status).toBe('sent');
  });
});
