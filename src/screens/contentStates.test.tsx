import { screen } from '@testing-library/react-native';
import { buildArticle } from '../../test/builders/articles';
import { buildFaqItem, buildMediaContact, buildWantedNotice } from '../../test/builders/content';
import { buildErrorReply, type FakeReply } from '../../test/fakes/startFakeServer';
import { createEnvironment, pressControl, relaunchApp, renderApp } from '../../test/renderApp';

describe.each([
  {
    name: 'News',
    openScreen: () => pressControl('News', 'tab'),
    route: 'GET /articles',
    item: buildArticle(1),
    itemText: 'Article 1',
    emptyText: 'No items in this category yet.',
  },
  {
    name: 'Media contacts',
    openScreen: () => pressControl('Media contacts'),
    route: 'GET /media-contacts',
    item: buildMediaContact(),
    itemText: 'Spokesperson',
    emptyText: 'No media contacts yet',
  },
  {
    name: 'Wanted notices',
    openScreen: () => pressControl('Wanted notices'),
    route: 'GET /wanted-notices',
    item: buildWantedNotice(),
    itemText: 'Petar Primjerić',
    emptyText: 'No active notices',
  },
  {
    name: 'FAQ',
    openScreen: () => pressControl('FAQ'),
    route: 'GET /faq',
    item: buildFaqItem(),
    itemText: 'Can I report anonymously?',
    emptyText: 'No questions yet',
  },
])('$name', ({ openScreen, route, item, itemText, emptyText }) => {
  const listReply = { body: { items: [item], has_more: false } };

  async function openWithReply(reply: FakeReply, { isOnline = true } = {}) {
    const environment = createEnvironment();
    environment.server.setReply(route, reply);
    environment.device.network.setOnline(isOnline);
    await renderApp(environment);
    await openScreen();
    return environment;
  }

  it('shows a skeleton while loading', async () => {
    await openWithReply('hang');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('says when there is nothing to list', async () => {
    await openWithReply({ body: { items: [], has_more: false } });

    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  });

  it('loads on Refresh after an empty reply', async () => {
    const { server } = await openWithReply({ body: { items: [], has_more: false } });
    server.setReply(route, listReply);

    await pressControl('Refresh');

    expect(screen.getByText(itemText)).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    const { server } = await openWithReply(buildErrorReply(500, 'internal'));
    server.setReply(route, listReply);

    await pressControl('Retry');

    expect(screen.getByText(itemText)).toBeOnTheScreen();
  });

  it('says that the phone is offline when nothing is cached', async () => {
    await openWithReply(listReply, { isOnline: false });

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('shows the cached list under the offline banner after a relaunch', async () => {
    const environment = await openWithReply(listReply);

    await relaunchApp(environment, () => environment.device.network.setOnline(false));
    await openScreen();

    expect(screen.getByText(itemText)).toBeOnTheScreen();
    expect(screen.getByText('Offline – last updated at 02:41')).toBeOnTheScreen();
  });
});
