import { fireEvent, screen } from '@testing-library/react-native';
import { acceptReports, getSubmissions } from '../../../test/builders/reports';
import {
  buildField,
  buildFormService,
  buildPageService,
  createEnvironmentWithServices,
  publishServices,
} from '../../../test/builders/services';
import {
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';

const NOTE = buildField({ required: true });
const PHONE = buildField({ name: 'phone', type: 'phone', label: 'Phone', required: true });
const NUMBER_KNOWN = buildField({ name: 'known', type: 'switch', label: 'I know the number' });
const NUMBER = buildField({
  name: 'number',
  type: 'identifier',
  label: 'Number',
  required: true,
  visible_when: { field: 'known', equals: true },
});
const DOCUMENT_TYPE = buildField({
  name: 'type',
  type: 'select',
  label: 'Type',
  required: true,
  options: [{ value: 'passport', label: 'Passport' }],
});
const LOSS_DATE = buildField({ name: 'lost_on', type: 'date', label: 'Date', required: true });

async function openForm(...fields) {
  const environment = await renderApp(createEnvironmentWithServices(buildFormService(fields)));
  acceptReports(environment.server);
  await pressControl('Report a lost document');
  return environment;
}

async function submitForm({ server }) {
  await pressControl('Submit');
  return getSubmissions(server);
}

it('shows the introduction', async () => {
  await openForm(NOTE);

  expect(screen.getByText('Report the loss at once.')).toBeOnTheScreen();
});

it('marks a field that may be left empty', async () => {
  await openForm(buildField());

  expect(screen.getByLabelText('Note (optional)')).toBeOnTheScreen();
});

it.each([
  ['text', ' Lost on a bus ', 'Lost on a bus'],
  ['multiline', 'One\nTwo', 'One\nTwo'],
  ['identifier', '4k7-t20 915', '4K7T20915'],
  ['number', '012,50', '12.5'],
  ['phone', '065/123-456', '065/123-456'],
  ['email', 'ana@example.org', 'ana@example.org'],
])('submits a normalized %s answer', async (type, typedText, expected) => {
  const environment = await openForm({ ...NOTE, type });
  await enterText('Note', typedText);

  const [submission] = await submitForm(environment);

  expect(submission.answers).toEqual({ note: expected });
});

it("submits the chosen option's value", async () => {
  const environment = await openForm(DOCUMENT_TYPE);
  await pressControl('Type: Choose');
  await pressControl('Passport', 'radio');

  const [submission] = await submitForm(environment);

  expect(submission.answers).toEqual({ type: 'passport' });
});

it("submits the chosen date as the phone's calendar day", async () => {
  const environment = await openForm(LOSS_DATE);
  await pressControl('Date: Choose a date');
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 0, 8, 23, 30));
  await flushUpdates();

  const [submission] = await submitForm(environment);

  expect(submission.answers).toEqual({ lost_on: '2027-01-08' });
});

it.each([
  [NOTE, 'Fill in this field.'],
  [DOCUMENT_TYPE, 'Choose one option.'],
  [LOSS_DATE, 'Choose a valid date.'],
  [{ ...NUMBER_KNOWN, required: true }, 'Turn this on to continue.'],
])('refuses an unanswered required field: %#', async (field, expectedMessage) => {
  const environment = await openForm(field);

  expect(await submitForm(environment)).toEqual([]);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('refuses an answer that matches only part of the pattern', async () => {
  const environment = await openForm({ ...NOTE, pattern: '\\d{3}' });
  await enterText('Note', '1234');

  expect(await submitForm(environment)).toEqual([]);
});

it('shows a conditional field once its condition holds', async () => {
  await openForm(NUMBER_KNOWN, NUMBER);
  expect(screen.queryByLabelText('Number')).toBeNull();

  await pressControl('I know the number', 'switch');

  expect(screen.getByLabelText('Number')).toBeOnTheScreen();
});

it('neither validates nor sends a field that was hidden again', async () => {
  const environment = await openForm(NUMBER_KNOWN, NUMBER);
  await pressControl('I know the number', 'switch');
  await enterText('Number', '???');
  await pressControl('Submit');
  await pressControl('I know the number', 'switch');

  const [submission] = await submitForm(environment);

  expect(submission.answers).toEqual({ known: false });
});

it('keeps the answer of a field that is hidden and shown again', async () => {
  await openForm(NUMBER_KNOWN, NUMBER);
  await pressControl('I know the number', 'switch');
  await enterText('Number', '4K7T20915');

  await pressControl('I know the number', 'switch');
  await pressControl('I know the number', 'switch');

  expect(screen.getByLabelText('Number')).toHaveDisplayValue('4K7T20915');
});

it('keeps an open form when its service is paused', async () => {
  const environment = await openForm(NOTE);
  await enterText('Note', 'Lost on a bus');
  publishServices(environment, buildFormService([NOTE], { status: 'paused' }));

  await flushUpdates(() => environment.device.lifecycle.setForeground(false));
  await flushUpdates(() => environment.device.lifecycle.setForeground(true));

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lost on a bus');
});

it('submits a draft on its own version after the service was changed and then hidden', async () => {
  const environment = await openForm(NOTE);
  await enterText('Note', 'Lost on a bus');
  publishServices(environment, buildFormService([NOTE, PHONE], { version: 2 }));
  await relaunchApp(environment);
  publishServices(environment, buildPageService());
  await relaunchApp(environment);
  await pressControl('My reports');
  await pressControl(/^Report a lost document/);

  expect(await submitForm(environment)).toMatchObject([
    { service_id: 'lost-document', service_version: 1, answers: { note: 'Lost on a bus' } },
  ]);
});
