import path from 'node:path';
import { format, subDays } from 'date-fns';
import { ASSETS_DIRECTORY } from '../../../dev/paths';
import type { SceneDriver, Scenarios } from './sceneDriver';

const DESCRIPTION = {
  sr: 'Из нашег дворишта украден је закључан бицикл.',
  en: 'A locked bicycle was stolen from the yard of our building.',
};
const LOCATION_TEXT = { sr: 'Иза градске тржнице', en: 'Behind the town market' };

async function addPhotos({ t, page, pressControl }: SceneDriver, fileNames: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('reportForm.addPhoto'));
  await (await fileChooser).setFiles(fileNames.map(name => path.join(ASSETS_DIRECTORY, name)));
}

async function startCrimeReport({ t, localizeText, openService, enterText }: SceneDriver) {
  await openService('crime-report');
  await enterText(t('reportForm.description'), localizeText(DESCRIPTION));
}

export const reportFormScenarios: Scenarios = {
  async 'crime report'(driver) {
    const { t, page, localizeText, enterText, pressControl, findControl, markScene } = driver;
    await driver.launch();
    await driver.openService('crime-report');
    await markScene('crime-empty', t('reportForm.description'));
    await enterText(t('reportForm.description'), localizeText(DESCRIPTION));
    await enterText(t('reportForm.place'), localizeText(LOCATION_TEXT));
    await pressControl(t('reportForm.eventTime'));
    await markScene('crime-date-picker', page.getByRole('dialog'));
    const eventTime = format(subDays(new Date(), 2), "yyyy-MM-dd'T22:30'");
    await page.getByTestId('date-picker-input').fill(eventTime);
    await pressControl(t('common.confirm'));
    await addPhotos(driver, ['bicycle.jpg', 'neighbourhood.jpg']);
    await driver.scrollTo(driver.findText(t('reportForm.description')).locator('../..'));
    await markScene('crime-photos', findControl(t('reportForm.photo', { number: 2 })));
    await addPhotos(driver, ['night-patrol.jpg']);
    await findControl(t('reportForm.photo', { number: 3 })).waitFor();
    await pressControl(t('reportForm.addPhoto'));
    await driver.scrollTo(findControl(t('reportForm.photo', { number: 1 })));
    await markScene('crime-photo-limit', t('reportForm.photo_limit', { maxCount: 3 }));
    await driver.submitForm();
    await markScene('confirmation-sent', t('reports.sentTitle'));
  },

  async 'crime report without permissions'(driver) {
    const { t, page, pressControl, markScene } = driver;
    await page.context().grantPermissions([]);
    await driver.launch({ parameters: { gallery: 'denied' } });
    await startCrimeReport(driver);
    await pressControl(t('reportForm.useLocation'), 'switch');
    await pressControl(t('reportForm.addPhoto'));
    await driver.scrollTo(driver.findText(t('reportForm.location_blocked')));
    await markScene('crime-permissions-denied', t('reportForm.photo_denied'));
    driver.stub.addFault({ path: '/v1/reports', status: 429 });
    await driver.submitForm();
    await markScene('confirmation-rate-limited', t('common.rateLimitedTitle'));
  },

  async 'offline report'(driver) {
    const { t, app, page, markScene } = driver;
    await page.clock.install();
    await driver.launch();
    await startCrimeReport(driver);
    await app.setOffline(true);
    await driver.submitForm();
    await markScene('confirmation-queued', t('reports.queuedTitle'));
    driver.stallRequests('/v1/reports');
    await app.setOffline(false);
    await markScene('confirmation-sending', t('reports.sendingTitle'));
    await page.clock.fastForward('01:00');
    await markScene('confirmation-unconfirmed', t('reports.unconfirmedTitle'));
  },

  async 'corruption report'(driver) {
    const { t, localizeText, pressControl, markScene } = driver;
    await driver.launch();
    await driver.openService('corruption-report');
    await markScene('corruption-form', t('reportForm.internalAffairsOnly'));
    await pressControl(t('reports.subkind_other'), 'radio');
    await driver.enterText(t('reportForm.description'), localizeText(DESCRIPTION));
    driver.stub.addFault({ path: '/v1/reports', status: 400 });
    await driver.submitForm();
    await markScene('confirmation-rejected', t('reports.rejectedTitle'));
  },

  async complaint(driver) {
    const { t, page, localizeText, enterText, pressControl, markScene } = driver;
    await driver.launch();
    await driver.openService('feedback');
    await pressControl(t('reports.subkind_complaint'), 'radio');
    await markScene('feedback-form', t('reportForm.feedbackType'));
    await enterText(t('reportForm.feedbackText'), localizeText(DESCRIPTION));
    await pressControl(t('reportForm.unit'));
    await markScene('feedback-units', page.getByRole('dialog'));
    await pressControl(t('common.close'));
    await driver.submitForm();
    await markScene('feedback-validation', t('fieldErrors.contact_required'));
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('storage is full', 'QuotaExceededError');
      };
    });
    await enterText(t('reportForm.contactPhone'), '065 000 123');
    await markScene('feedback-not-saved', t('reportForm.notSaved'));
  },
};
