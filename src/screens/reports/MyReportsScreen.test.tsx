import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  buildFailedReport,
  buildMessage,
  buildReport,
  buildReview,
  buildSentReport,
  listStoredReports,
} from '../../../test/builders/reports';
import { pressControl, relaunchApp, flushUpdates } from '../../../test/renderApp';
import { createReportEnvironment, openMyReports } from '../../../test/reportSteps';
import { getReportKey } from '../../stores/reportStorage';

const getCard = (name: RegExp) => screen.getByRole('button', { name });
const pullToRefresh = () =>
  flushUpdates(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

function openOffline(...reports) {
  const environment = createReportEnvironment(...reports);
  environment.device.network.setOnline(false);
  return openMyReports(environment);
}

it('explains an empty list', async () => {
  await openMyReports();

  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

it.each([
  ['Draft', buildReport({ status: 'draft' })],
  ['Queued', buildReport()],
  ['Failed', buildFailedReport()],
  ['Sent', buildSentReport()],
  ['In review', buildSentReport({ review: buildReview() })],
  ['Closed', buildSentReport({ review: buildReview({ status: 'closed' }) })],
  ['New reply', buildSentReport({ review: buildReview({ messages: [buildMessage()] }) })],
  ['Unsent reply', buildSentReport({ unsentReplies: [{ id: 'reply-1', text: 'Yes.' }] })],
])('shows the status %s', async (expected, report) => {
  await openOffline(report);

  expect(getCard(new RegExp(`^Crime report, ${expected},`))).toBeOnTheScreen();
});

it('marks an edit that the police did not receive as an unsent reply', async () => {
  const receipt = { ...buildSentReport().receipt, isEarlierVersion: true };

  await openOffline(buildSentReport({ receipt, replyDraft: 'The van was white.' }));

  expect(getCard(/^Crime report, Unsent reply/)).toBeOnTheScreen();
});

it('lists the newest report first', async () => {
  await openOffline(buildReport({ editedAt: 1 }), buildReport({ kind: 'corruption' }));

  expect(screen.getAllByRole('button', { name: /, Queued/ })[0]).toHaveAccessibleName(
    /^Corruption/,
  );
});

it('says that the police do not have a queued report', async () => {
  await openOffline(buildReport());

  expect(screen.getByText(/^The police do not have your queued report yet/)).toBeOnTheScreen();
});

it('sends a failed report on Retry', async () => {
  await openMyReports(createReportEnvironment(buildFailedReport()));

  await pressControl('Retry');

  expect(getCard(/^Crime report, Sent/)).toBeOnTheScreen();
});

it.each([
  ['Delete report', 0],
  ['Cancel', 1],
])('after %s in the delete dialog, stores %d drafts', async (choice, expected) => {
  const { device } = await openOffline(buildReport({ status: 'draft' }));
  await pressControl('Delete');

  await pressControl(choice);

  expect(listStoredReports(device)).toHaveLength(expected);
});

it('says when a stored report cannot be read', async () => {
  const environment = createReportEnvironment();
  environment.device.storage.items.set(getReportKey('unreadable'), '{');

  await openMyReports(environment);

  expect(screen.getByText(/^Some saved reports cannot be opened/)).toBeOnTheScreen();
});

it('finds a new reply on pull', async () => {
  const { server } = await openMyReports(createReportEnvironment(buildSentReport()));
  server.setReply('GET /report-status', { body: buildReview({ messages: [buildMessage()] }) });

  await pullToRefresh();

  expect(getCard(/^Crime report, New reply/)).toBeOnTheScreen();
});

it('says when a pull fails', async () => {
  await openOffline(buildSentReport());

  await pullToRefresh();

  expect(screen.getByText('Could not check for replies.')).toBeOnTheScreen();
});

it('keeps a queued report when the fetched articles reach 3 MB', async () => {
  const report = buildReport();
  const environment = createReportEnvironment(report);
  const article = {
    id: 'article-1',
    category: 'news',
    title: 'Roadworks',
    body_html: 'a'.repeat(3_000_000),
    image_urls: [],
    attachments: [],
    published_at: '2027-01-09T08:00:00Z',
  };
  environment.server.setReply('GET /articles', { body: { items: [article], has_more: false } });
  environment.server.setReply('POST /reports', 'drop');
  await openMyReports(environment);

  await relaunchApp(environment);

  expect(listStoredReports(environment.device)).toMatchObject([{ reportPart: report.reportPart }]);
});
