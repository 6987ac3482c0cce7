import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getSubmissions, REPORT_TEXT } from '../../../../test/builders/reports';
import { enterText, pressControl } from '../../../../test/renderApp';
import { createReportEnvironment, openFromHome } from '../../../../test/reportSteps';

const CONTACT_ERROR = 'Enter a phone number or an email so that we can reply.';

async function writeFeedback(type: string, environment = createReportEnvironment()) {
  await openFromHome(/^Praise and complaints/, environment);
  await pressControl(type, 'radio');
  await enterText('Your message', REPORT_TEXT);
  return environment;
}

it('sends praise without contact details', async () => {
  const { server } = await writeFeedback('Praise');

  await pressControl('Submit');

  expect(getSubmissions(server)).toMatchObject([
    { kind: 'feedback', subkind: 'praise', contact: null },
  ]);
});

it('requires a choice between praise and complaint', async () => {
  await openFromHome(/^Praise and complaints/);
  await enterText('Your message', REPORT_TEXT);

  await pressControl('Submit');

  expect(screen.getByText('Choose one option.')).toBeOnTheScreen();
});

it('refuses a complaint without contact details', async () => {
  const { server } = await writeFeedback('Complaint');

  await pressControl('Submit');

  expect(screen.getByText(CONTACT_ERROR)).toBeOnTheScreen();
  expect(getSubmissions(server)).toEqual([]);
});

it('announces the missing contact details and focuses their first field', async () => {
  await writeFeedback('Complaint');

  await pressControl('Submit');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Enter your name.');
  const [focusedInput] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  expect(focusedInput.props['aria-label']).toBe('Name');
});

it('sends a complaint with a name and only an email', async () => {
  const { server } = await writeFeedback('Complaint');
  await enterText('Name', 'Ana Uzorković');
  await enterText('Email', 'ana@example.org');

  await pressControl('Submit');

  expect(getSubmissions(server)).toMatchObject([{ subkind: 'complaint' }]);
});

it.each([
  ['an email is typed', () => enterText('Email', 'ana@example.org')],
  ['praise is chosen', () => pressControl('Praise', 'radio')],
])('clears the contact error once %s', async (_name, resolveError) => {
  await writeFeedback('Complaint');
  await pressControl('Submit');

  await resolveError();

  expect(screen.queryByText(CONTACT_ERROR)).toBeNull();
});

it('sends the chosen unit', async () => {
  const environment = createReportEnvironment();
  const unit = {
    id: 'doboj',
    type: 'station',
    name: 'Doboj station',
    address: 'Riječna 14',
    lat: 44.7,
    lon: 18.1,
    phone: '053 000 100',
    parent_id: null,
    hours: null,
  };
  environment.server.setReply('GET /units', { body: { items: [unit] } });
  await writeFeedback('Praise', environment);
  await pressControl(/^Police unit/);
  await pressControl('Doboj station', 'radio');

  await pressControl('Submit');

  expect(getSubmissions(environment.server)).toMatchObject([{ unit_id: 'doboj' }]);
});

it('says when the list of units is not available', async () => {
  await openFromHome(/^Praise and complaints/);

  expect(screen.getByText(/^The list of units is not available/)).toBeOnTheScreen();
});
