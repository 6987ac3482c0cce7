import { sampleInputs } from '../support';
import type { SceneDriver, Scenarios } from './sceneDriver';

const { violation, violationWithoutPhoto, invalidDocument, unlistedDocument } = sampleInputs;

async function enterViolation(
  { t, enterText }: SceneDriver,
  input: Record<'ref' | 'plate', string>,
) {
  await enterText(t('checks.violationNumber'), input.ref);
  await enterText(t('checks.plate'), input.plate);
}

export const checkScenarios: Scenarios = {
  async 'violation check'(driver) {
    const { t, page, pressControl, markScene } = driver;
    await driver.launch();
    await driver.openService('violation-check');
    await pressControl(t('checks.check'));
    await markScene('violation-form-errors', page.getByRole('alert').first());
    await enterViolation(driver, violation);
    await markScene('violation-form', t('checks.plateHint'));
    await pressControl(t('checks.check'));
    await markScene('violation-result', page.getByRole('button', { name: t('checks.zoomPhoto') }));
    await pressControl(t('checks.zoomPhoto'));
    await markScene('violation-viewer', page.getByRole('dialog'));
    await pressControl(t('common.close'));
    await pressControl(t('checks.checkAnother'));
    await enterViolation(driver, violationWithoutPhoto);
    await pressControl(t('checks.check'));
    await markScene('violation-without-photo', t('checks.noPhoto'));
    driver.stub.addFault({ path: '/v1/violation-photos', status: 500 });
    await pressControl(t('checks.checkAnother'));
    await enterViolation(driver, violation);
    await pressControl(t('checks.check'));
    await markScene('violation-photo-failed', t('common.photoUnavailable'));
  },

  async 'check failures'(driver) {
    const { t, page, stub, pressControl, markScene } = driver;
    await driver.launch();
    await driver.openService('violation-check');
    await enterViolation(driver, { ...violation, ref: 'RK0000000000' });
    await pressControl(t('checks.check'));
    await markScene('check-not-found', t('checks.violationNotFound'));
    stub.addFault({ path: '/v1/checks', status: 429 });
    await pressControl(t('checks.check'));
    await markScene('check-rate-limited', t('common.rateLimitedTitle'));
    stub.addFault({ path: '/v1/checks', status: 500 });
    await pressControl(t('checks.check'));
    await markScene('check-unreachable', t('common.unreachableTitle'));
    driver.stallRequests('/v1/checks');
    await pressControl(t('checks.check'));
    await markScene('check-busy', page.locator('[aria-busy="true"]'));
  },

  async 'document check'({ t, launch, openService, enterText, pressControl, markScene }) {
    await launch();
    await openService('document-check');
    await enterText(t('checks.documentNumber'), invalidDocument.doc_number);
    await markScene('document-form', t('checks.documentType'));
    await pressControl(t('checks.check'));
    await markScene('document-invalid', t('checks.declaredInvalidHint'));
    await pressControl(t('checks.checkAnother'));
    await pressControl(t('checks.passport'), 'radio');
    await enterText(t('checks.documentNumber'), unlistedDocument.doc_number);
    await pressControl(t('checks.check'));
    await markScene('document-unlisted', t('checks.notListed'));
  },
};
