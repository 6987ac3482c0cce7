import { articles, faqItems, mediaContacts, wantedNotices } from '../../../dev/fixtures/content';
import type { Scenarios } from './sceneDriver';

function getFirst<Item>(items: Item[]): Item {
  const [first] = items;
  if (!first) throw new Error('items is empty: a demo fixture is missing');
  return first;
}

export const contentScenarios: Scenarios = {
  async news(driver) {
    const { t, app, page, localizeText, pressControl, findControl, goBack, markScene } = driver;
    const title = localizeText(getFirst(articles).title);
    await driver.launch();
    await pressControl(t('common.tabNews'), 'tab');
    await markScene('news', findControl(title));
    await pressControl(title);
    await page.frameLocator('iframe').getByRole('heading', { name: title }).waitFor();
    await markScene('news-article', findControl(t('news.share')));
    await goBack();
    await app.setOffline(true);
    await markScene('news-offline', findControl(title));
    await app.setOffline(false);
    await pressControl(t('news.mediaContacts'));
    await markScene('news-media-contacts', localizeText(getFirst(mediaContacts).role));
  },

  async 'wanted notices'(driver) {
    const { t, localizeText, pressControl, markScene } = driver;
    const name = localizeText(getFirst(wantedNotices).full_name);
    await driver.launch();
    await driver.openService('wanted-notices');
    await markScene('notices', name);
    await pressControl(name);
    await markScene('notices-detail', t('notices.lastSeen'));
    await pressControl(t('notices.reportInformation'));
    await markScene('notices-report', t('reportForm.linkedNotice'));
  },

  async faq({ t, page, localizeText, launch, openService, pressControl, findControl, markScene }) {
    const question = localizeText(getFirst(faqItems).question);
    await launch();
    await openService('faq');
    await pressControl(question);
    await markScene('faq', findControl(question));
    await page.getByRole('searchbox', { name: t('faq.search') }).fill('xyz');
    await markScene('faq-no-results', t('common.noResults'));
  },

  async 'web page'({ t, page, launch, openService, findControl, markScene }) {
    await page.route('https://example.org/**', route =>
      route.fulfill({ contentType: 'text/html', body: '<h1>example.org</h1>' }),
    );
    await launch();
    await openService('road-conditions');
    await page.frameLocator('iframe').getByRole('heading').waitFor();
    await markScene('service-link', findControl(t('browser.openExternally')));
  },

  async 'live view'({ t, page, launch, openService, goBack, findControl, markScene }) {
    await launch();
    await openService('live-view');
    await markScene('live-view', page.getByText(t('liveView.live'), { exact: true }));
    await goBack();
    await page.route('**/camera.jpg*', route => route.abort());
    await openService('live-view');
    await markScene('live-view-unavailable', findControl(t('common.retry')));
  },
};
