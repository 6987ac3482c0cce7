import { fireEvent, screen } from '@testing-library/react-native';
import { buildArticle, serveArticles } from '../../../test/builders/articles';
import { buildErrorReply, type FakeReply } from '../../../test/fakes/startFakeServer';
import {
  createEnvironment,
  pressControl,
  relaunchApp,
  renderApp,
  flushUpdates,
} from '../../../test/renderApp';
import type { Article } from '../../api/articles';

const ARTICLE_ROUTE = 'GET /articles/article-1';

const getWebView = () => screen.getByTestId('web-view');
const getPageHtml = (): string => getWebView().props.source.html;
const tapLink = (url: string) => flushUpdates(() => getWebView().props.shouldLoadUrl(url));

async function launchWithArticle(overrides?: Partial<Article>, environment = createEnvironment()) {
  serveArticles(environment.server, [buildArticle(1, overrides)]);
  return renderApp(environment);
}

async function openArticle(...parameters: Parameters<typeof launchWithArticle>) {
  const environment = await launchWithArticle(...parameters);
  await pressControl(/^Article 1/);
  return environment;
}

async function openFromNotification(reply: FakeReply, { isOnline = true } = {}) {
  const environment = await renderApp();
  environment.server.setReply(ARTICLE_ROUTE, reply);
  await flushUpdates(() => environment.device.network.setOnline(isOnline));
  await flushUpdates(() => environment.device.notifications.tapNotification('article-1'));
  return environment;
}

describe('the page', () => {
  it('holds the title, the date and the body', async () => {
    await openArticle();

    expect(getPageHtml()).toMatch(/<h1>Article 1<\/h1>.*9 January 2027 · 12:00.*<p>Body 1<\/p>/);
  });

  it('runs no script', async () => {
    await openArticle();

    expect(getWebView().props.isScriptEnabled).toBe(false);
    expect(getPageHtml()).toContain('content="default-src &#39;none&#39;;');
  });

  it('keeps markup in a title, an attachment name and a URL as text', async () => {
    const markup = '"></title><marquee>';
    await openArticle({
      title: `Article 1 ${markup}`,
      image_urls: [markup],
      attachments: [{ name: markup, url: markup }],
    });

    expect(getPageHtml()).not.toContain('<marquee');
  });

  it("follows the phone's text size", async () => {
    await openArticle({}, createEnvironment({ fontScale: 2 }));

    expect(getPageHtml()).toMatch(/body \{\s+font-size: 32px/);
  });

  it('is shown again on Retry after the web view fails', async () => {
    await openArticle();
    await flushUpdates(() => fireEvent(getWebView(), 'error'));

    await pressControl('Retry');

    expect(getPageHtml()).toContain('Body 1');
  });
});

describe('a link', () => {
  it.each([
    ['tel:051/000-101', 'tel:051000101'],
    ['mailto:press@police.example?bcc=other@police.example', 'mailto:press@police.example'],
  ])('to %s opens %s', async (url, expectedUrl) => {
    const { device } = await openArticle();

    await tapLink(url);

    expect(device.links.openedUrls).toEqual([expectedUrl]);
  });

  it('of another scheme is refused', async () => {
    const { device } = await openArticle();

    await tapLink('intent://scan');

    expect(screen.getByText('This link cannot be opened')).toBeOnTheScreen();
    expect(device.links.openedUrls).toEqual([]);
  });

  it("to a PDF opens Android's viewer", async () => {
    const { device } = await openArticle();
    device.platform = 'android';

    await tapLink('https://police.example/form.pdf');

    expect(device.links.openedUrls).toEqual(['https://police.example/form.pdf']);
  });

  it("to a PDF opens the in-app browser on iOS, under the attachment's name", async () => {
    const url = 'https://police.example/form.pdf';
    const environment = createEnvironment();
    environment.device.platform = 'ios';
    await openArticle({ attachments: [{ name: 'Application form', url }] }, environment);

    await tapLink(url);

    expect(screen.getByRole('heading', { name: 'Application form' })).toBeOnTheScreen();
  });
});

it('shares the title and the text', async () => {
  const { device } = await openArticle();

  await pressControl('Share');

  expect(device.share.sharedTexts).toEqual([
    {
      title: 'Article 1',
      message: expect.stringMatching(/^Article 1\n\nBody 1\n\n.+, 9 Jan 2027$/),
    },
  ]);
});

it('opens a listed article offline although it was never opened', async () => {
  const environment = await launchWithArticle();

  await relaunchApp(environment, () => environment.device.network.setOnline(false));
  await pressControl(/^Article 1/);

  expect(getPageHtml()).toContain('Body 1');
  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});

it("replaces the list's copy with the server's corrected text", async () => {
  const { server } = await launchWithArticle();
  server.setReply(ARTICLE_ROUTE, { body: buildArticle(1, { body_html: '<p>Corrected</p>' }) });

  await pressControl(/^Article 1/);

  expect(getPageHtml()).toContain('Corrected');
});

describe('a withdrawn article', () => {
  async function openWithdrawnArticle() {
    const environment = await openArticle();
    await pressControl('Back');
    environment.server.setReply(ARTICLE_ROUTE, buildErrorReply(404, 'not_found'));
    await pressControl(/^Article 1/);
    return environment;
  }

  it('is no longer shown', async () => {
    await openWithdrawnArticle();

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it("leaves the phone's storage", async () => {
    const environment = await openWithdrawnArticle();

    await relaunchApp(environment, () => environment.device.network.setOnline(false));

    expect([...environment.device.storage.items.values()].join()).not.toContain('Body 1');
  });

  it('is listed again when it is republished unchanged', async () => {
    const environment = await openWithdrawnArticle();

    await relaunchApp(environment);

    expect(screen.getByText('Article 1')).toBeOnTheScreen();
  });
});

describe('an article that no list holds', () => {
  it('is fetched by its id', async () => {
    await openFromNotification({ body: buildArticle(1) });

    expect(getPageHtml()).toContain('Body 1');
  });

  it('shows a skeleton while loading', async () => {
    await openFromNotification('hang');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('reports a server error', async () => {
    await openFromNotification(buildErrorReply(500, 'internal'));

    expect(screen.getByText('The server cannot be reached')).toBeOnTheScreen();
  });

  it('says that the phone is offline', async () => {
    await openFromNotification('drop', { isOnline: false });

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});
