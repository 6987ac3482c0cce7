import { screen } from '@testing-library/react-native';
import { buildArticle } from '../../test/builders/articles';
import {
  advanceTime,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../../test/renderApp';
import { POLL_INTERVAL_MS } from './createPollingPushService';
import { SYNC_RETRY_MS } from './syncPushTopics';

const NEW_ARTICLE = buildArticle(1, { id: 'new', title: 'Road closed' });
const OLD_ARTICLE = buildArticle(2, { id: 'old' });

function publishArticles({ server }, articles, hasMore = false) {
  server.setReply('GET /articles', ({ params }) => ({
    body: {
      items: articles.filter(({ category }) => (params.category ?? category) === category),
      has_more: hasMore,
    },
  }));
}

async function subscribeToNews(
  prepare = environment => publishArticles(environment, [OLD_ARTICLE]),
) {
  const environment = await renderApp();
  prepare(environment);
  await pressControl('Settings');
  await pressControl('News', 'switch');
  return environment;
}

const listNotifiedIds = ({ device }) =>
  device.notifications.shownNotifications.map(({ articleId }) => articleId);

it('replays no old article on subscribing', async () => {
  const environment = await subscribeToNews();

  await advanceTime(POLL_INTERVAL_MS);

  expect(listNotifiedIds(environment)).toEqual([]);
});

it('notifies of a new article once', async () => {
  const environment = await subscribeToNews();
  publishArticles(environment, [NEW_ARTICLE, OLD_ARTICLE]);

  await advanceTime(POLL_INTERVAL_MS * 2);
  await relaunchApp(environment);

  expect(listNotifiedIds(environment)).toEqual(['new']);
});

it('notifies at launch of an article published while the app was closed', async () => {
  const environment = await subscribeToNews();

  await relaunchApp(environment, () => publishArticles(environment, [NEW_ARTICLE, OLD_ARTICLE]));

  expect(listNotifiedIds(environment)).toEqual(['new']);
});

it('notifies of a new article once while storage is full', async () => {
  const environment = await subscribeToNews();
  environment.device.storage.isFull = true;
  publishArticles(environment, [NEW_ARTICLE, OLD_ARTICLE]);

  await advanceTime(POLL_INTERVAL_MS * 2);

  expect(listNotifiedIds(environment)).toEqual(['new']);
});

it('ignores an article of another topic', async () => {
  const environment = await subscribeToNews();
  publishArticles(environment, [{ ...NEW_ARTICLE, category: 'competition' }, OLD_ARTICLE]);

  await advanceTime(POLL_INTERVAL_MS);

  expect(listNotifiedIds(environment)).toEqual([]);
});

it('ignores an old article that a removal moved onto the first page', async () => {
  const environment = await subscribeToNews(each => publishArticles(each, [NEW_ARTICLE], true));
  publishArticles(environment, [OLD_ARTICLE]);

  await advanceTime(POLL_INTERVAL_MS);

  expect(listNotifiedIds(environment)).toEqual([]);
});

it('stops after the topic is turned off', async () => {
  const environment = await subscribeToNews();
  await pressControl('News', 'switch');
  publishArticles(environment, [NEW_ARTICLE, OLD_ARTICLE]);

  await advanceTime(POLL_INTERVAL_MS);

  expect(listNotifiedIds(environment)).toEqual([]);
});

it('applies a choice made while the service was unavailable', async () => {
  const environment = await subscribeToNews(({ server }) =>
    server.setReply('GET /articles', 'drop'),
  );
  await advanceTime(SYNC_RETRY_MS, () => publishArticles(environment, [OLD_ARTICLE]));

  await advanceTime(POLL_INTERVAL_MS, () =>
    publishArticles(environment, [NEW_ARTICLE, OLD_ARTICLE]),
  );

  expect(listNotifiedIds(environment)).toEqual(['new']);
});

it('opens the article of a tapped notification', async () => {
  const { device, server } = await renderApp();
  server.setReply('GET /articles/new', { body: NEW_ARTICLE });

  await flushUpdates(() => device.notifications.tapNotification('new'));

  expect(screen.getByTestId('web-view').props.source.html).toContain('Road closed');
});
