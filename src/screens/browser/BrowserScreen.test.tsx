import { fireEvent, screen } from '@testing-library/react-native';
import { buildArticle, serveArticles } from '../../../test/builders/articles';
import { createEnvironment, pressControl, renderApp, flushUpdates } from '../../../test/renderApp';

const PAGE_URL = 'https://roads.example/conditions';

const getWebView = () => screen.getByTestId('web-view');

async function openBrowser({ isOnline = true } = {}) {
  const environment = createEnvironment();
  serveArticles(environment.server, [buildArticle(1)]);
  await renderApp(environment);
  await pressControl(/^Article 1/);
  await flushUpdates(() => environment.device.network.setOnline(isOnline));
  await flushUpdates(() => getWebView().props.shouldLoadUrl(PAGE_URL));
  return environment;
}

it('is headed by the host of a link without a title', async () => {
  await openBrowser();

  expect(screen.getByRole('heading', { name: 'roads.example' })).toBeOnTheScreen();
});

it('shows progress until the page has loaded', async () => {
  await openBrowser();
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();

  await flushUpdates(() => fireEvent(getWebView(), 'load'));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('loads the page again on Retry after an error', async () => {
  await openBrowser();
  await flushUpdates(() => fireEvent(getWebView(), 'error'));

  await pressControl('Retry');

  expect(getWebView().props.source).toEqual({ uri: PAGE_URL });
});

it('says that the phone is offline', async () => {
  await openBrowser({ isOnline: false });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('loads the page on reconnect', async () => {
  const { device } = await openBrowser({ isOnline: false });

  await flushUpdates(() => device.network.setOnline(true));

  expect(getWebView().props.source).toEqual({ uri: PAGE_URL });
});

it.each([
  ['https://other.example/', true],
  ['http://other.example/', false],
  ['file:///etc/hosts', false],
])('answers a navigation to %s with %s', async (url, expected) => {
  await openBrowser();
  let actual;

  await flushUpdates(() => (actual = getWebView().props.shouldLoadUrl(url)));

  expect(actual).toBe(expected);
});

it("hands the page to the phone's browser", async () => {
  const { device } = await openBrowser();

  await pressControl('Open in browser');

  expect(device.links.openedUrls).toEqual([PAGE_URL]);
});
