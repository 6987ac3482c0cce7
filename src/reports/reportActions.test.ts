import {
  ACCEPTED_REPLY,
  buildFailedReport,
  buildReport,
  getSubmissions,
  listStoredReports,
  REPORT_TEXT,
} from '../../test/builders/reports';
import { createEnvironment } from '../../test/renderApp';
import { advanceTime, createOfflineEnvironment, PHOTOS, startQueue } from '../../test/startQueue';
import { deleteReport, editReport, retryReport, saveDraft, submitDraft } from './reportActions';

afterEach(() => jest.clearAllTimers());

describe('a draft', () => {
  it('is stored with its report part before the first request', async () => {
    const environment = createEnvironment();
    let storedAtRequest;
    const handleRequest = () => {
      storedAtRequest = listStoredReports(environment.device);
      return ACCEPTED_REPLY;
    };
    const { store, report } = await startQueue(
      handleRequest,
      buildReport({ status: 'draft' }),
      environment,
    );

    await submitDraft(store, report);
    await advanceTime();

    expect(storedAtRequest).toMatchObject([{ reportPart: expect.stringContaining(REPORT_TEXT) }]);
  });

  it('stays a draft and makes no request when Submit cannot be stored', async () => {
    const queue = await startQueue(ACCEPTED_REPLY, buildReport({ status: 'draft' }));
    queue.device.storage.isFull = true;

    await submitDraft(queue.store, queue.report);
    await advanceTime();

    expect([queue.getReport().status, queue.countRequests()]).toEqual(['draft', 0]);
  });

  it('ignores an edit that arrives after Submit', async () => {
    const { store, report, getReport } = await startQueue('hang', buildReport({ status: 'draft' }));
    await submitDraft(store, report);

    await saveDraft(store, report, { ...report.values, text: 'late' });

    expect(getReport().values.text).toBe(REPORT_TEXT);
  });
});

describe('a failed report', () => {
  it('is sent under the same local_id on Retry', async () => {
    const { store, server, report } = await startQueue(ACCEPTED_REPLY, buildFailedReport());

    await retryReport(store, report.localId);
    await advanceTime();

    expect(getSubmissions(server)).toMatchObject([{ local_id: report.localId }]);
  });

  it('becomes a draft with the same localId on Edit', async () => {
    const { store, device, report } = await startQueue('drop', buildFailedReport());

    await editReport(store, report.localId);

    expect(listStoredReports(device)).toMatchObject([{ status: 'draft', localId: report.localId }]);
  });

  it('keeps its report part when it is submitted again without an edit', async () => {
    const { store, report, getReport } = await startQueue('drop', buildFailedReport());
    await editReport(store, report.localId);
    await advanceTime(1000);

    await submitDraft(store, report);

    expect(getReport().reportPart).toBe(report.reportPart);
  });

  it('gets a different report part when only its photos are edited', async () => {
    const { store, report, getReport } = await startQueue('drop', buildFailedReport());
    await editReport(store, report.localId);
    await advanceTime(1000);

    await saveDraft(store, report, { ...report.values, photos: PHOTOS });
    await submitDraft(store, report);

    expect(getReport().reportPart).not.toBe(report.reportPart);
  });
});

describe('Delete', () => {
  it.each(['draft', 'queued', 'failed'])('removes a %s report with its photos', async status => {
    const report = buildReport({ status, values: { photos: PHOTOS } });
    const { store, device } = await startQueue('drop', report, createOfflineEnvironment());

    await deleteReport(store, report.localId);

    expect([listStoredReports(device), device.photoStorage.files.size]).toEqual([[], 0]);
  });

  it('refuses a report that is sending', async () => {
    const { store, report } = await startQueue('hang');

    expect(await deleteReport(store, report.localId)).toBe(false);
  });
});
