import { screen } from '@testing-library/react-native';
import { getSubmissions, listStoredReports } from '../../../../test/builders/reports';
import { pressControl } from '../../../../test/renderApp';
import {
  createReportEnvironment,
  openFromHome,
  submitDescription,
} from '../../../../test/reportSteps';

const NOTICE = {
  id: 'notice-1',
  kind: 'missing',
  full_name: 'Mira Probić',
  birth_year: 1990,
  photo_url: null,
  thumbnail_url: null,
  description: 'Wearing a blue coat.',
  last_seen_text: null,
  issued_at: '2027-01-05',
  status: 'active',
};

async function openLinkedForm() {
  const environment = createReportEnvironment();
  environment.server.setReply('GET /wanted-notices', { body: { items: [NOTICE] } });
  await openFromHome(/^Wanted/, environment);
  await pressControl(/^Mira Probić/);
  await pressControl('Report information');
  return environment;
}

it('names the notice and sends its id', async () => {
  const { server } = await openLinkedForm();
  expect(screen.getByText('Mira Probić')).toBeOnTheScreen();

  await submitDescription();

  expect(getSubmissions(server)).toMatchObject([{ linked_notice_id: 'notice-1' }]);
});

it('sends no notice once the link is removed', async () => {
  const { server } = await openLinkedForm();
  await pressControl('Remove the linked notice');

  await submitDescription();

  expect(getSubmissions(server)).toMatchObject([{ linked_notice_id: null }]);
});

it('leaves no draft for the link alone', async () => {
  const { device } = await openLinkedForm();

  expect(listStoredReports(device)).toEqual([]);
});
