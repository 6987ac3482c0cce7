import { screen } from '@testing-library/react-native';
import {
  buildReport,
  getSubmissions,
  listStoredReports,
  REPORT_TEXT,
} from '../../../../test/builders/reports';
import { enterText, pressControl, relaunchApp } from '../../../../test/renderApp';
import {
  createReportEnvironment,
  openCrimeForm,
  openMyReports,
  submitDescription,
} from '../../../../test/reportSteps';

/** A component that renders again gives its host views new props objects. */
function collectHostProps() {
  const views = screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
  return new Set(views.map(view => view.props));
}

function listTextsRenderedSince(earlierProps: Set<unknown>) {
  return [...collectHostProps()]
    .filter(props => !earlierProps.has(props))
    .map(props => props['aria-label'] ?? props.accessibilityLabel ?? props.children)
    .filter(text => typeof text === 'string');
}

it('leaves no draft when the form is not touched', async () => {
  const { device } = await openCrimeForm();

  await pressControl('Back');

  expect(listStoredReports(device)).toEqual([]);
});

it('stores each edit and says so', async () => {
  const { device } = await openCrimeForm();

  await enterText('What happened?', 'T');

  expect(listStoredReports(device)).toMatchObject([{ status: 'draft', values: { text: 'T' } }]);
  expect(screen.getByText('Draft saved')).toBeOnTheScreen();
});

it('removes a draft that was emptied', async () => {
  const { device } = await openCrimeForm();
  await enterText('What happened?', 'T');

  await enterText('What happened?', '');

  expect(listStoredReports(device)).toEqual([]);
});

it('offers to continue the draft after a relaunch', async () => {
  const environment = await openCrimeForm();
  await enterText('What happened?', REPORT_TEXT);
  await relaunchApp(environment);
  await pressControl(/^Report a crime/);

  await pressControl('Continue');

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(REPORT_TEXT);
});

it('does not offer a draft of another kind', async () => {
  await openCrimeForm(
    createReportEnvironment(buildReport({ kind: 'corruption', status: 'draft' })),
  );

  expect(screen.queryByText('You have a draft')).toBeNull();
});

it('keeps the earlier draft when a new report is written instead', async () => {
  const draft = buildReport({ status: 'draft' });
  const { device } = await openCrimeForm(createReportEnvironment(draft));

  await submitDescription('A different event, on another day.');

  expect(listStoredReports(device)).toContainEqual(draft);
});

it('shows a failed write in place of the saved mark', async () => {
  const { device } = await openCrimeForm();
  device.storage.isFull = true;

  await enterText('What happened?', REPORT_TEXT);

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.queryByText('Draft saved')).toBeNull();
});

it('stores the draft on Retry once there is space', async () => {
  const { device } = await openCrimeForm();
  device.storage.isFull = true;
  await enterText('What happened?', REPORT_TEXT);
  device.storage.isFull = false;

  await pressControl('Retry');

  expect(listStoredReports(device)).toMatchObject([{ values: { text: REPORT_TEXT } }]);
});

it('stays on the form with its text when Submit cannot be stored', async () => {
  const { device, server } = await openCrimeForm();
  device.storage.isFull = true;

  await submitDescription();

  expect(screen.getByLabelText('What happened?')).toHaveDisplayValue(REPORT_TEXT);
  expect(getSubmissions(server)).toEqual([]);
});

it('renders only the edited field on a keystroke, not the form or the screens under it', async () => {
  const draft = buildReport({ status: 'draft', values: { text: 'a'.repeat(3999) } });
  await openMyReports(createReportEnvironment(draft));
  await pressControl('Continue');
  const earlierProps = collectHostProps();

  await enterText('What happened?', 'a'.repeat(4000));

  expect(new Set(listTextsRenderedSince(earlierProps))).toEqual(
    new Set(['What happened?', 'At least 20 characters', '4000 / 4000']),
  );
});
