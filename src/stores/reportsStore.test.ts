import { buildReport, listStoredReports, storeReports } from '../../test/builders/reports';
import { createFakeDevice } from '../../test/fakes/createFakeDevice';
import { getReportKey } from './reportStorage';
import { loadReportsStore } from './reportsStore';

const UNREADABLE_RECORDS = [
  ['truncated JSON', '{"formatVersion":1,"loc'],
  ['a later format', JSON.stringify({ ...buildReport(), formatVersion: 2 })],
];

async function loadStore(...reports) {
  const device = createFakeDevice();
  storeReports(device, ...reports);
  return { device, store: await loadReportsStore(device) };
}

it('stores each report under its own key', async () => {
  const { device, store } = await loadStore();
  const reports = [buildReport(), buildReport()];

  await Promise.all(reports.map(store.getState().saveReport));

  expect([...device.storage.items.keys()]).toEqual(
    reports.map(({ localId }) => getReportKey(localId)),
  );
});

it('stores the last edit when an earlier write is slow', async () => {
  const { device, store } = await loadStore();
  const report = buildReport();
  const { setItem } = device.storage;
  jest
    .spyOn(device.storage, 'setItem')
    .mockImplementationOnce((key, value) =>
      new Promise(resolve => setTimeout(resolve, 100)).then(() => setItem(key, value)),
    );

  void store.getState().saveReport(report);
  await jest.advanceTimersByTimeAsync(1);
  void store.getState().saveReport({ ...report, replyDraft: 'last' });
  await jest.advanceTimersByTimeAsync(100);

  expect(listStoredReports(device)).toMatchObject([{ replyDraft: 'last' }]);
});

it('keeps a report in memory and records the failure when its write fails', async () => {
  const { device, store } = await loadStore();
  const report = buildReport();
  device.storage.isFull = true;

  await store.getState().saveReport(report);

  expect(store.getState()).toMatchObject({
    reports: { [report.localId]: report },
    writeFailures: { [report.localId]: true },
  });
});

it('keeps a report whose record cannot be removed', async () => {
  const report = buildReport();
  const { device, store } = await loadStore(report);
  jest.spyOn(device.storage, 'removeItem').mockRejectedValue(new Error('storage is locked'));

  await store.getState().removeReport(report.localId);

  expect(store.getState().reports).toEqual({ [report.localId]: report });
});

it('does not bring back a removed report on a late update', async () => {
  const report = buildReport();
  const { device, store } = await loadStore(report);
  await store.getState().removeReport(report.localId);

  await store.getState().updateReport(report.localId, () => ({ replyDraft: 'late' }));

  expect(listStoredReports(device)).toEqual([]);
});

it('deletes only the photo files that no report needs at launch', async () => {
  const { device } = await loadStore(buildReport({ values: { photos: ['attached.jpg'] } }));
  await device.photoStorage.savePhoto('orphan.jpg', { maxEdgePx: 1, quality: 1 });

  await loadReportsStore(device);

  expect(await device.photoStorage.listPhotos()).toEqual(['attached.jpg']);
});

it.each(UNREADABLE_RECORDS)(
  'leaves a record with %s and its photos untouched',
  async (_name, json) => {
    const device = createFakeDevice();
    device.storage.items.set(getReportKey('unreadable'), json);
    const fileName = await device.photoStorage.savePhoto('a.jpg', { maxEdgePx: 1, quality: 1 });

    await loadReportsStore(device);

    expect([...device.storage.items.values()]).toEqual([json]);
    expect(await device.photoStorage.listPhotos()).toEqual([fileName]);
  },
);

it('deletes no photo when the storage keys cannot be listed', async () => {
  const { device } = await loadStore(buildReport({ values: { photos: ['attached.jpg'] } }));
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('storage is locked'));

  await loadReportsStore(device);

  expect(await device.photoStorage.listPhotos()).toEqual(['attached.jpg']);
});
