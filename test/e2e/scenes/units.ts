import type { Scenarios } from './sceneDriver';

const POSITION = { latitude: 44.7745, longitude: 17.1952 };
const NEAREST_STATION = { sr: 'Станица Центар', en: 'Centar station' };

export const unitScenarios: Scenarios = {
  async 'units with location'({ t, app, page, localizeText, launch, pressControl, markScene }) {
    await app.setPosition(POSITION);
    await launch();
    await pressControl(t('common.tabUnits'), 'tab');
    await pressControl(t('units.stations'), 'radio');
    await markScene('units', '420');
    await pressControl(localizeText(NEAREST_STATION));
    await markScene('units-detail', t('units.address'));
    await pressControl(t('units.showOnMap'));
    await markScene('units-map', page.getByTestId('map'));
  },

  async 'units without location or map'(driver) {
    const { t, localizeText, pressControl, markScene } = driver;
    await driver.launch({ parameters: { map: 'unavailable', links: 'unavailable' } });
    await pressControl(t('common.tabUnits'), 'tab');
    await markScene('units-location-denied', t('units.nearestFirstHint'));
    await pressControl(t('units.stations'), 'radio');
    await pressControl(t('units.map'));
    await markScene('units-map-failure', t('units.mapUnavailable'));
    await driver.scrollTo(driver.findControl(localizeText(NEAREST_STATION)));
    await pressControl(localizeText(NEAREST_STATION));
    await markScene('units-detail-map-failure', t('units.showDistance'));
    await pressControl(t('units.route'));
    await markScene('units-no-navigation-app', t('units.noNavigationApp'));
  },

  async 'units with location blocked'({ t, page, launch, pressControl, markScene }) {
    await page.context().grantPermissions([]);
    await launch();
    await pressControl(t('common.tabUnits'), 'tab');
    await markScene('units-location-blocked', t('units.locationBlockedHint'));
  },
};
