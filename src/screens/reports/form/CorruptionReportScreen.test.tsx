import { screen } from '@testing-library/react-native';
import { getSubmissions } from '../../../../test/builders/reports';
import { pressControl } from '../../../../test/renderApp';
import { openFromHome, submitDescription } from '../../../../test/reportSteps';

const openCorruptionForm = () => openFromHome(/^Report corruption/);

it('sends the chosen subject', async () => {
  const { server } = await openCorruptionForm();
  await pressControl('Procurement', 'radio');

  await submitDescription();

  expect(getSubmissions(server)).toMatchObject([{ kind: 'corruption', subkind: 'procurement' }]);
});

it('requires a subject', async () => {
  await openCorruptionForm();

  await submitDescription();

  expect(screen.getByText('Choose one option.')).toBeOnTheScreen();
});

it('takes no photos', async () => {
  await openCorruptionForm();

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});
