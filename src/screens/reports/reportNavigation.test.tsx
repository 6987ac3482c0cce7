import { fireEvent, screen } from '@testing-library/react-native';
import { buildReport, REPORT_TEXT } from '../../../test/builders/reports';
import { advanceTime, enterText, pressControl, flushUpdates } from '../../../test/renderApp';
import { createReportEnvironment, openCrimeForm, openMyReports } from '../../../test/reportSteps';

const WRITE_DURATION_MS = 1000;

// A second form would hold the draft's old text, and its next edit would overwrite the new text.
it('opens one form when a draft is tapped twice', async () => {
  await openMyReports(createReportEnvironment(buildReport({ status: 'draft' })));
  const card = screen.getByRole('button', { name: new RegExp(REPORT_TEXT) });

  await flushUpdates(() => {
    fireEvent.press(card);
    fireEvent.press(card);
  });

  expect(screen.getAllByLabelText('What happened?', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

it('stays on Home after Back while Submit is still writing the report', async () => {
  const { device } = await openCrimeForm();
  await enterText('What happened?', REPORT_TEXT);
  device.storage.setItem = () => new Promise(resolve => setTimeout(resolve, WRITE_DURATION_MS));
  await pressControl('Submit report');

  await pressControl('Back');
  await advanceTime(WRITE_DURATION_MS);

  expect(screen.getByText('How can we help?')).toBeOnTheScreen();
});
