import { screen } from '@testing-library/react-native';
import { buildPageService, createEnvironmentWithServices } from '../../../test/builders/services';
import { createEnvironment, enterText, pressControl, renderApp } from '../../../test/renderApp';

const SEARCH_LABEL = 'Search services and answers';

const FAQ_ITEM = {
  id: 'passport-fee',
  topic: 'Documents',
  question: 'How much does a passport cost?',
  answer_html: '<p>The <strong>fee</strong> is 50 KM.</p>',
  sort: 1,
};

it.each(['gradjani', 'gradani', 'građani', 'ГРАЂАНИ'])('finds грађани by %s', async query => {
  await renderApp(createEnvironmentWithServices(buildPageService({ title: 'Страни грађани' })));

  await enterText(SEARCH_LABEL, query);

  expect(screen.getByRole('button', { name: 'Страни грађани' })).toBeOnTheScreen();
});

it('leaves out the services that do not match', async () => {
  await renderApp();

  await enterText(SEARCH_LABEL, 'corrupt');

  expect(screen.queryByText('Radar violation')).toBeNull();
});

it('lists a match in a title before a match in a description', async () => {
  await renderApp(
    createEnvironmentWithServices(
      buildPageService({ id: 'fees', title: 'Fees', description: 'For a passport' }),
      buildPageService({ id: 'passport', title: 'New passport' }),
    ),
  );

  await enterText(SEARCH_LABEL, 'passport');

  expect(screen.getAllByRole('button', { name: /passport/ })[0]).toHaveAccessibleName(
    'New passport',
  );
});

it('opens the FAQ on an answer that matches', async () => {
  const environment = createEnvironment();
  environment.server.setReply('GET /faq', { body: { items: [FAQ_ITEM] } });
  await renderApp(environment);
  await enterText(SEARCH_LABEL, 'fee');

  await pressControl(/^How much does a passport cost/);

  expect(screen.getByText(/is 50 KM/)).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderApp();

  await enterText(SEARCH_LABEL, 'xylophone');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it('shows the groups again when the search is cleared', async () => {
  await renderApp();
  await enterText(SEARCH_LABEL, 'xylophone');

  await pressControl('Clear search');

  expect(screen.getByRole('heading', { name: 'Citizen services' })).toBeOnTheScreen();
});
