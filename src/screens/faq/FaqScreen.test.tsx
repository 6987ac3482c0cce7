import { screen } from '@testing-library/react-native';
import { buildFaqItem } from '../../../test/builders/content';
import { createEnvironment, enterText, pressControl, renderApp } from '../../../test/renderApp';

const SEARCH_LABEL = 'Search questions and answers';
const items = [
  buildFaqItem(),
  buildFaqItem({
    id: 'passport',
    topic: 'Documents',
    question: 'Who can get a passport?',
    answer_html: '<p>Сви <strong>грађани</strong>. <a href="tel:051000101">Call us</a></p>',
  }),
  buildFaqItem({ id: 'reference', question: 'Where is my reference?' }),
];

async function launchWithFaq() {
  const environment = createEnvironment();
  environment.server.setReply('GET /faq', { body: { items } });
  return renderApp(environment);
}

async function openFaq() {
  const environment = await launchWithFaq();
  await pressControl('FAQ');
  return environment;
}

const listQuestions = () => screen.getAllByText(/\?$/).map(question => question.props.children);

it('groups the questions by topic', async () => {
  await openFaq();

  expect(listQuestions()).toEqual([
    'Can I report anonymously?',
    'Where is my reference?',
    'Who can get a passport?',
  ]);
});

it('shows the answer of a tapped question', async () => {
  await openFaq();

  await pressControl('Can I report anonymously?');

  expect(screen.getByText('Yes, without a name.')).toBeOnTheScreen();
});

it('hides the answer on a second tap', async () => {
  await openFaq();

  await pressControl('Can I report anonymously?');
  await pressControl('Can I report anonymously?');

  expect(screen.queryByText('Yes, without a name.')).toBeNull();
});

it('opens a link in an answer', async () => {
  const { device } = await openFaq();
  await pressControl('Who can get a passport?');

  await pressControl('Call us', 'link');

  expect(device.links.openedUrls).toEqual(['tel:051000101']);
});

it.each(['gradjani', 'građani', 'ГРАЂАНИ'])('finds an answer by "%s"', async searchText => {
  await openFaq();

  await enterText(SEARCH_LABEL, searchText);

  expect(listQuestions()).toEqual(['Who can get a passport?']);
});

it('finds nothing by the name of a tag', async () => {
  await openFaq();

  await enterText(SEARCH_LABEL, 'strong');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});

it("expands the question that Home's search found", async () => {
  await launchWithFaq();
  await enterText('Search services and answers', 'anonymously');

  await pressControl(/^Can I report anonymously\?/);

  expect(screen.getByRole('button', { name: 'Can I report anonymously?' })).toBeExpanded();
});
