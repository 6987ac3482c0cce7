import type { Scenarios } from './sceneDriver';

const GROUP_TITLES = {
  information: { sr: 'Информације за јавност', en: 'Public information' },
  sms: { sr: 'СМС услуге', en: 'SMS services' },
};

export const homeScenarios: Scenarios = {
  async home(driver) {
    const { t, localizeText, findText, scrollTo, markScene, searchHome } = driver;
    await driver.launch();
    await markScene('home', t('home.greeting'));
    await scrollTo(findText(t('news.latest')));
    await markScene('home-latest', t('news.latest'));
    for (const [name, title] of Object.entries(GROUP_TITLES)) {
      await scrollTo(findText(localizeText(title)));
      await markScene(`home-${name}`, localizeText(title));
    }
    await searchHome(localizeText({ sr: 'казн', en: 'fine' }));
    await markScene('home-search', t('home.matchingServices'));
    await searchHome('xyz');
    await markScene('home-search-empty', t('common.noResults'));
  },

  async 'home without services'({ t, stub, launch, markScene }) {
    stub.addFault({ path: '/v1/services', body: { groups: [] } });
    await launch();
    await markScene('home-without-services', t('home.noServices'));
  },

  async emergency({ t, page, launch, pressControl, markScene }) {
    await launch({ parameters: { links: 'unavailable' } });
    await pressControl(t('home.emergency'));
    await markScene('emergency', t('emergency.tapToCall'));
    await page.getByRole('button', { name: '1 2 2' }).click();
    await markScene('emergency-cannot-call', t('common.cannotCall'));
    await pressControl(t('common.copyNumber'));
    await markScene('emergency-toast', t('common.copied'));
  },

  async settings({ t, launch, pressControl, findText, scrollTo, markScene }) {
    await launch({ parameters: { notifications: 'denied' } });
    await pressControl(t('home.settings'));
    await markScene('settings', t('settings.language'));
    await pressControl(t('news.category_news'), 'switch');
    await scrollTo(findText(t('settings.notificationsOff')));
    await markScene('settings-notifications-off', t('settings.notificationsOff'));
    await pressControl(t('settings.about'));
    await markScene('settings-about', t('settings.privacy'));
  },

  async recovery({ t, launch, pressControl, markScene }) {
    await launch({ parameters: { map: 'crash' } });
    await pressControl(t('common.tabUnits'), 'tab');
    await pressControl(t('units.map'));
    await markScene('recovery', t('common.crashTitle'));
  },
};
