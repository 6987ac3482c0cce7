import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildArticle, buildArticles, serveArticles } from '../../../test/builders/articles';
import type { FakeServer } from '../../../test/fakes/startFakeServer';
import {
  createEnvironment,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';
import type { Article } from '../../api/articles';

async function launchWithArticles(articles: Article[], failingPage?: number) {
  const environment = createEnvironment();
  serveArticles(environment.server, articles, failingPage);
  return renderApp(environment);
}

async function openNews(articles: Article[], failingPage?: number) {
  const environment = await launchWithArticles(articles, failingPage);
  await pressControl('News', 'tab');
  return environment;
}

// Home is a list too, and is mounted first.
const getList = () => screen.UNSAFE_getAllByType(FlashList)[1];
const scrollToEnd = () => flushUpdates(() => getList().props.onEndReached());
const listNewsRequests = (server: FakeServer) =>
  server.getRequests('GET /articles').filter(({ params }) => params.category === 'news');

it("lists the selected chip's category", async () => {
  await openNews([buildArticle(1), buildArticle(2, { category: 'press_release' })]);

  await pressControl('Press releases', 'radio');

  expect(getList().props.data).toMatchObject([{ title: 'Article 2' }]);
});

it("selects the category of Home's tile", async () => {
  await launchWithArticles([]);

  await pressControl('Jobs and tenders');

  expect(screen.getByRole('radio', { name: 'Jobs and tenders' })).toBeChecked();
});

it('opens the media contacts from the last chip', async () => {
  await openNews([]);

  await pressControl('Media contacts');

  expect(screen.getByRole('heading', { name: 'Media contacts' })).toBeOnTheScreen();
});

it('adds 20 articles at the end of the list', async () => {
  await openNews(buildArticles(45));

  await scrollToEnd();

  expect(getList().props.data).toHaveLength(40);
});

it('keeps the rows and offers Retry when the next page fails', async () => {
  await openNews(buildArticles(25), 2);

  await scrollToEnd();

  expect(getList().props.data).toHaveLength(20);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('loads the failed page on Retry', async () => {
  const { server } = await openNews(buildArticles(25), 2);
  await scrollToEnd();
  serveArticles(server, buildArticles(25));

  await pressControl('Retry');

  expect(getList().props.data).toHaveLength(25);
});

it('loads a next page that was requested during a revalidation', async () => {
  await openNews(buildArticles(25));

  await flushUpdates(() => {
    getList().props.onRefresh();
    getList().props.onEndReached();
  });

  expect(getList().props.data).toHaveLength(25);
});

it('shows a new article after a pull', async () => {
  const { server } = await openNews([buildArticle(2)]);
  serveArticles(server, buildArticles(2));

  await flushUpdates(() => fireEvent(getList(), 'refresh'));

  expect(screen.getByText('Article 1')).toBeOnTheScreen();
});

describe('with five cached pages', () => {
  async function cacheFivePages() {
    const environment = await openNews(buildArticles(120));
    for (let page = 2; page <= 5; page++) {
      await scrollToEnd();
    }
    environment.server.requests.length = 0;
    return environment;
  }

  it('requests none of them at launch', async () => {
    const environment = await cacheFivePages();

    await relaunchApp(environment);

    expect(listNewsRequests(environment.server)).toEqual([]);
  });

  it('revalidates only the first three, by ETag, when the list opens', async () => {
    const environment = await cacheFivePages();

    await relaunchApp(environment);
    await pressControl('News', 'tab');

    expect(listNewsRequests(environment.server)).toMatchObject(
      [1, 2, 3].map(page => ({
        params: { page },
        headers: { 'If-None-Match': expect.any(String) },
      })),
    );
  });

  it('keeps all of them offline', async () => {
    const environment = await cacheFivePages();

    await relaunchApp(environment, () => environment.device.network.setOnline(false));
    await pressControl('News', 'tab');

    expect(getList().props.data).toHaveLength(100);
  });
});

describe("Home's carousel", () => {
  it('shows the five latest articles', async () => {
    await launchWithArticles(buildArticles(30));

    expect(screen.getAllByRole('button', { name: /^Article \d/ })).toHaveLength(5);
  });

  it('is absent without articles', async () => {
    await launchWithArticles([]);

    expect(screen.queryByRole('heading', { name: 'Latest' })).toBeNull();
  });
});
