import { screen } from '@testing-library/react-native';
import {
  buildFailedReport,
  buildMessage,
  buildReport,
  buildReview,
  buildSentReport,
  POLICE_QUESTION,
} from '../../../test/builders/reports';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createReportEnvironment } from '../../../test/reportSteps';

const NEW_REPLY_TITLE = 'New reply from the police';
const draft = buildReport({ status: 'draft' });
const answeredReport = buildSentReport({ review: buildReview({ messages: [buildMessage()] }) });

function launchOffline(...reports) {
  const environment = createReportEnvironment(...reports);
  environment.device.network.setOnline(false);
  return renderApp(environment);
}

it.each([
  ['Sending a report failed', [draft, answeredReport, buildFailedReport()]],
  [NEW_REPLY_TITLE, [draft, buildReport(), answeredReport]],
  ['A report is waiting to be sent', [draft, buildReport()]],
  ['You have an unfinished report', [draft, buildSentReport()]],
])('shows the most urgent notice: %s', async (expected, reports) => {
  await launchOffline(...reports);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('opens the only matching report', async () => {
  await launchOffline(answeredReport);

  await pressControl(new RegExp(NEW_REPLY_TITLE));

  expect(screen.getByText(POLICE_QUESTION)).toBeOnTheScreen();
});

it('opens My reports when several reports match', async () => {
  await launchOffline(buildReport(), buildReport());

  await pressControl(/^A report is waiting/);

  expect(screen.getByRole('heading', { name: 'My reports' })).toBeOnTheScreen();
});

it('disappears once the reply has been read', async () => {
  await launchOffline(answeredReport);
  await pressControl(new RegExp(NEW_REPLY_TITLE));

  await pressControl('Back');

  expect(screen.queryByText(NEW_REPLY_TITLE)).toBeNull();
});
