import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/api/types';
import { expect, test } from './support';

const TOWED_VEHICLE_LOOKUP: Schemas['ServiceInput'] = {
  id: 'towed-vehicle',
  group_id: 'citizen-services',
  kind: 'lookup',
  title: { sr: 'Премјештено возило', en: 'Towed vehicle' },
  sort: 1,
  config: {
    fields: [{ name: 'plate', type: 'identifier', label: { sr: 'Ознака', en: 'Plate' } }],
    result_fields: [{ name: 'depot', label: { sr: 'Депо', en: 'Depot' } }],
  },
};

const LOCATION_FIELD: Schemas['FieldInput'] = {
  name: 'location',
  type: 'text',
  label: { sr: 'Мјесто', en: 'Location' },
  required: true,
};

const DAMAGED_SIGN_FORM: Schemas['ServiceInput'] = {
  id: 'damaged-sign',
  group_id: 'citizen-services',
  kind: 'form',
  title: { sr: 'Оштећен знак', en: 'Damaged road sign' },
  sort: 2,
  config: { fields: [LOCATION_FIELD] },
};

const REFERENCE_PATTERN = /R-\d{4}-\d{6}/;

/** A browser has no pull to refresh; a return to the foreground revalidates the registry as well. */
async function returnToForeground(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate(value => {
      Object.defineProperties(document, {
        visibilityState: { value, configurable: true },
        hidden: { value: value === 'hidden', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

test.describe('a service that staff create while the app is running', () => {
  test.beforeEach(async ({ app, page, staffApi }) => {
    await app.open();
    // Only the server's registry has this service.
    await expect(page.getByRole('button', { name: 'Is my document ready?' })).toBeVisible();
    const editor = await staffApi('editor');
    await editor.post('/services', TOWED_VEHICLE_LOOKUP);
    await editor.post('/services', DAMAGED_SIGN_FORM);
    await returnToForeground(page);
  });

  test('finds an imported row', async ({ page, staffApi }) => {
    const admin = await staffApi('admin');
    await admin.post('/datasets/towed-vehicle/imports', 'plate,depot\nA12-E-345,Depot 7\n', {
      headers: { 'Content-Type': 'text/csv' },
    });

    await page.getByRole('button', { name: 'Towed vehicle' }).click();
    await page.getByRole('textbox', { name: 'Plate' }).fill('a12 e 345');
    await page.getByRole('button', { name: 'Check', exact: true }).click();

    await expect(page.getByText('Depot 7')).toBeVisible();
  });

  test('does not report a missing row before the first import', async ({ page }) => {
    await page.getByRole('button', { name: 'Towed vehicle' }).click();
    await page.getByRole('textbox', { name: 'Plate' }).fill('A12E345');
    await page.getByRole('button', { name: 'Check', exact: true }).click();

    await expect(page.getByRole('heading', { name: 'The request did not succeed' })).toBeVisible();
  });

  test('gives a form that was submitted offline a reference after reconnecting', async ({
    app,
    page,
  }) => {
    await page.getByRole('button', { name: 'Damaged road sign' }).click();
    await app.setOffline(true);
    await page.getByRole('textbox', { name: 'Location' }).fill('Riječna 14');
    await page.getByRole('button', { name: 'Submit' }).click();
    await expect(page.getByRole('heading', { name: 'Report queued' })).toBeVisible();

    await app.setOffline(false);

    await expect(page.getByText(REFERENCE_PATTERN)).toBeVisible();
  });

  test('accepts a draft after its form gained a required field and was hidden', async ({
    app,
    page,
    staffApi,
  }) => {
    await page.getByRole('button', { name: 'Damaged road sign' }).click();
    await page.getByRole('textbox', { name: 'Location' }).fill('Riječna 14');
    await expect(page.getByText('Draft saved')).toBeVisible();
    const editor = await staffApi('editor');
    const { data: service } = await editor.get<Schemas['StaffService']>('/services/damaged-sign');
    const fields = [LOCATION_FIELD, { ...LOCATION_FIELD, name: 'sign_type' }];
    await editor.put('/services/damaged-sign', {
      ...service,
      status: 'hidden',
      config: { fields },
    });

    await app.open();
    await page.getByRole('button', { name: 'My reports' }).click();
    await page.getByRole('button', { name: /^Damaged road sign/ }).click();
    await page.getByRole('button', { name: 'Submit' }).click();

    await expect(page.getByText(REFERENCE_PATTERN)).toBeVisible();
  });
});
