import { registry } from '../../../dev/stub/registry';
import type { LocalizedText } from '../../../src/api/types';
import { sampleInputs } from '../support';
import type { SceneDriver, Scenarios } from './sceneDriver';

const LABELS = {
  applicationNumber: { sr: 'Број захтјева', en: 'Application number' },
  licenceNumber: { sr: 'Број возачке дозволе', en: 'Driving licence number' },
  documentType: { sr: 'Врста документа', en: 'Document type' },
  isNumberKnown: { sr: 'Знам број документа', en: 'I know the document number' },
  documentNumber: { sr: 'Број документа', en: 'Document number' },
  lossDate: { sr: 'Датум губитка', en: 'Date of loss' },
};

/** Serves the demo registry with `overrides` applied to the services that it names by id. */
function overrideServices({ stub, localizeText }: SceneDriver, overrides: Record<string, object>) {
  const groups = registry.groups.map(group => ({
    ...group,
    services: group.services.map(service => ({ ...service, ...overrides[service.id as string] })),
  }));
  const json = JSON.stringify({ groups }, (_key, value: Partial<LocalizedText> | null) =>
    value?.sr ? localizeText({ ...value, sr: value.sr }) : value,
  );
  stub.addFault({ path: '/v1/services', body: JSON.parse(json) });
}

export const serviceScenarios: Scenarios = {
  async 'sms services'({ t, page, localizeText, launch, openService, enterText, markScene }) {
    await launch({ parameters: { links: 'unavailable' } });
    await openService('penalty-points');
    await enterText(localizeText(LABELS.licenceNumber), '7T');
    await page.keyboard.press('Enter');
    await markScene('sms-validation', t('fieldErrors.invalid_format'));
    await enterText(localizeText(LABELS.licenceNumber), '7T2K04418');
    await markScene('sms', 'BODOVI 7T2K04418');
    await page
      .getByRole('button', { name: t('services.smsSend') })
      .first()
      .click();
    await markScene('sms-unavailable', t('services.cannotSendSms'));
  },

  async 'registry lookup'({
    t,
    localizeText,
    launch,
    openService,
    enterText,
    pressControl,
    markScene,
  }) {
    const label = localizeText(LABELS.applicationNumber);
    await launch();
    await openService('document-ready');
    await markScene('service-lookup', label);
    await enterText(label, 'ZD0000000000');
    await pressControl(t('checks.check'));
    await markScene('service-lookup-not-found', t('services.lookupNotFound'));
    await enterText(label, sampleInputs.documentApplication.application_number);
    await pressControl(t('checks.check'));
    await markScene('service-lookup-result', t('services.lookupFound'));
  },

  async 'registry form'(driver) {
    const { t, page, localizeText, enterText, pressControl, markScene } = driver;
    await driver.launch();
    await driver.openService('lost-document');
    await driver.submitForm();
    await markScene('service-form-errors', t('fieldErrors.choice_required'));
    await pressControl(localizeText(LABELS.documentType));
    await pressControl(t('checks.id_card'), 'radio');
    await pressControl(localizeText(LABELS.isNumberKnown), 'switch');
    await enterText(localizeText(LABELS.documentNumber), sampleInputs.invalidDocument.doc_number);
    await pressControl(localizeText(LABELS.lossDate));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.confirm') })
      .click();
    await enterText(t('reportForm.contactPhone'), '065 000 123');
    await markScene('service-form', localizeText(LABELS.documentNumber));
    await driver.submitForm();
    await pressControl(t('reports.viewReport'));
    await markScene('service-form-report', t('reports.progress'));
  },

  async 'registry pages and unavailable services'(driver) {
    const { t, app, page, openService, goBack, markScene } = driver;
    overrideServices(driver, {
      'violation-check': { status: 'paused' },
      'document-check': { min_app_version: '99.0.0' },
      fines: { status: 'paused' },
    });
    await driver.launch();
    await markScene('service-badges', t('home.paused'));
    await openService('violation-check');
    await markScene('service-paused', t('services.pausedTitle'));
    await goBack();
    await openService('document-check');
    await markScene('service-update-app', t('services.updateTitle'));
    await goBack();
    await openService('accident-guide');
    await markScene('service-page', page.frameLocator('iframe').getByText('124'));
    await goBack();
    await openService('document-status');
    await driver.scrollTo(driver.findText('VOZILO'));
    await markScene('sms-paused', t('services.pausedTitle'));
    await goBack();
    await app.setOffline(true);
    await openService('road-conditions');
    await markScene('service-link-offline', t('common.offlineTitle'));
  },
};
