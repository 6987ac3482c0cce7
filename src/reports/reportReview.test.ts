import {
  buildMessage,
  buildReport,
  buildReview,
  buildSentReport,
  storeReports,
} from '../../test/builders/reports';
import { createEnvironment } from '../../test/renderApp';
import { startReportRuntime } from '../../test/startReportRuntime';
import { hasNewReply, mergeReview } from './reportReview';

const ROUTE = 'GET /report-status';
const DAY_MS = 24 * 60 * 60 * 1000;

function buildAgedReport(status, ageDays: number) {
  const changedAt = Date.now() - ageDays * DAY_MS;
  const report = buildSentReport({ review: buildReview({ status, changedAt }) });
  return { ...report, receipt: { ...report.receipt, confirmedAt: changedAt } };
}

async function launchWithReports(...reports) {
  const environment = createEnvironment();
  storeReports(environment.device, ...reports);
  await startReportRuntime(environment);
  return environment;
}

it('authorizes with the localId and does not identify the phone', async () => {
  const report = buildSentReport();

  const { server } = await launchWithReports(report);

  const [{ headers }] = server.getRequests(ROUTE);
  expect([headers.Authorization, headers['X-Install-Id']]).toEqual([
    `Bearer ${report.localId}`,
    undefined,
  ]);
});

it.each([
  ['closed', 29, 1],
  ['closed', 31, 0],
  ['in_review', 364, 1],
  ['in_review', 366, 0],
])('refreshes a report %s for %d days %d times at launch', async (status, ageDays, expected) => {
  const { server } = await launchWithReports(buildAgedReport(status, ageDays));

  expect(server.getRequests(ROUTE)).toHaveLength(expected);
});

it('refreshes at most 20 reports at launch', async () => {
  const { server } = await launchWithReports(
    ...Array.from({ length: 25 }, () => buildSentReport()),
  );

  expect(server.getRequests(ROUTE)).toHaveLength(20);
});

it('does not refresh an unsent report', async () => {
  const { server } = await launchWithReports(buildReport({ status: 'draft' }));

  expect(server.getRequests(ROUTE)).toEqual([]);
});

it('refreshes again at foreground', async () => {
  const { device, server } = await launchWithReports(buildSentReport());

  device.lifecycle.setForeground(false);
  device.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(ROUTE)).toHaveLength(2);
});

it('keeps a message that an outdated response lacks', () => {
  const messages = [buildMessage()];
  const report = buildSentReport({ review: buildReview({ messages }) });

  expect(mergeReview(report, buildReview()).review.messages).toEqual(messages);
});

it('drops an unsent reply that the server turns out to have', () => {
  const report = buildSentReport({ unsentReplies: [{ id: 'reply-1', text: 'Yes.' }] });
  const review = buildReview({ messages: [buildMessage({ id: 'reply-1', author: 'citizen' })] });

  expect(mergeReview(report, review).unsentReplies).toEqual([]);
});

it("does not count the citizen's own message as a new reply", () => {
  const review = buildReview({ messages: [buildMessage({ author: 'citizen' })] });

  expect(hasNewReply(buildSentReport({ review }))).toBe(false);
});
