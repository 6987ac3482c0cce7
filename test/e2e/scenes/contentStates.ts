import type { Scenarios } from './sceneDriver';

/** The path that each list screen reads, by the id of the service that opens it. */
const LIST_PATHS = {
  'wanted-notices': '/v1/wanted-notices',
  'media-contacts': '/v1/media-contacts',
  faq: '/v1/faq',
  'live-view': '/v1/live-views',
};
const CONTENT_PATHS = [...Object.values(LIST_PATHS), '/v1/articles', '/v1/units'];

export const contentStateScenarios: Scenarios = {
  async 'loading content'(driver) {
    const { t, skeleton, pressControl, markScene } = driver;
    CONTENT_PATHS.forEach(driver.stallRequests);
    // Without a request timeout, each skeleton stays however slow the machine is.
    await driver.page.addInitScript(() =>
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }),
    );
    await driver.launch();
    for (const serviceId of Object.keys(LIST_PATHS)) {
      await driver.openService(serviceId);
      await markScene(`loading-${serviceId}`, skeleton);
      await driver.goBack();
    }
    await pressControl(t('common.tabNews'), 'tab');
    await markScene('loading-news', skeleton);
    await pressControl(t('common.tabUnits'), 'tab');
    await markScene('loading-units', skeleton);
  },

  async 'empty content'({ t, stub, launch, openService, goBack, pressControl, markScene }) {
    const emptyTitles = {
      'wanted-notices': t('notices.empty'),
      'media-contacts': t('news.noContacts'),
      faq: t('faq.empty'),
      'live-view': t('liveView.emptyTitle'),
    };
    CONTENT_PATHS.forEach(path => stub.addFault({ path, body: { items: [], has_more: false } }));
    await launch();
    for (const [serviceId, title] of Object.entries(emptyTitles)) {
      await openService(serviceId);
      await markScene(`empty-${serviceId}`, title);
      await goBack();
    }
    await pressControl(t('common.tabNews'), 'tab');
    await markScene('empty-news', t('news.empty'));
    await pressControl(t('common.tabUnits'), 'tab');
    await markScene('empty-units', t('units.emptyTitle'));
  },

  async 'failed next page'({
    t,
    stub,
    launch,
    waitForIdle,
    pressControl,
    findText,
    scrollTo,
    markScene,
  }) {
    await launch();
    await pressControl(t('common.tabNews'), 'tab');
    await waitForIdle();
    stub.addFault({ path: '/v1/articles', status: 500 });
    await scrollTo(findText(t('common.unreachableTitle')));
    await markScene('error-next-page', t('common.unreachableTitle'));
  },

  async 'unreachable server'({ t, app, stub, launch, openService, pressControl, markScene }) {
    stub.addFault({ path: '/v1', status: 500 });
    await launch();
    await markScene('error-home', t('home.greeting'));
    await pressControl(t('common.tabNews'), 'tab');
    await markScene('error-news', t('common.unreachableTitle'));
    await pressControl(t('common.tabHome'), 'tab');
    await app.setOffline(true);
    await openService('media-contacts');
    await markScene('error-offline', t('common.offlineTitle'));
  },
};
