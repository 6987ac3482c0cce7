import type { AxiosInstance } from 'axios';
import { expect, test, type AppDriver } from './support';

const REPORT_TEXT =
  'An officer at the Zelengrad checkpoint asked for <b>cash</b> instead of a fine.';

async function sendCorruptionReport(app: AppDriver): Promise<string> {
  await app.open();
  await app.page.getByRole('button', { name: /^Report corruption/ }).click();
  await app.page.getByRole('radio', { name: 'Officer conduct' }).click();
  await app.page.getByRole('textbox', { name: 'What happened?' }).fill(REPORT_TEXT);
  await app.page.getByRole('button', { name: 'Submit report' }).click();
  return app.page.getByText(/^R-\d{4}-\d{6}$/).innerText();
}

async function findCrimeReport(triage: AxiosInstance, photoCount = 0): Promise<string> {
  const { data } = await triage.get('/reports', { params: { kind: 'crime' } });
  return data.items.find(report => report.photo_count === photoCount).reference;
}

test('an anonymous corruption report is questioned, answered and closed', async ({
  app,
  page,
  backOffice,
}) => {
  const reference = await sendCorruptionReport(app);
  await backOffice.signIn('internal_affairs');
  await backOffice.page.getByRole('searchbox', { name: 'Search' }).fill('Зеленград');
  await expect(backOffice.page.getByRole('row')).toHaveCount(2);
  await backOffice.page.getByRole('link', { name: reference }).click();
  await expect(backOffice.page.getByRole('region', { name: 'Report' })).toContainText(REPORT_TEXT);

  await backOffice.pressButton('Assign to me');
  await backOffice.enterText('New note', 'Check the duty roster.');
  await backOffice.pressButton('Save note');
  await expect(backOffice.page.getByRole('textbox', { name: 'New note' })).toHaveValue('');
  await backOffice.enterText('Message to the citizen', 'On which day did it happen?');
  await backOffice.pressButton('Send to citizen');
  await expect(backOffice.page.getByRole('textbox', { name: 'Message' })).toHaveValue('');

  await page.getByRole('button', { name: 'View my report' }).click();
  await expect(page.getByText('On which day did it happen?')).toBeVisible();
  await expect(page.getByText(/duty roster|pozornik\.example/)).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Write a reply' }).fill('Last Friday evening.');
  const replySaved = page.waitForResponse(/report-messages/);
  await page.getByRole('button', { name: 'Send reply' }).click();
  await replySaved;

  await backOffice.pressButton('Refresh');
  await expect(backOffice.page.getByText('Last Friday evening.')).toBeVisible();
  await backOffice.pressButton('Closed');
  await expect(backOffice.page.getByText('Status: Closed')).toBeVisible();

  await app.open();
  await page.getByRole('button', { name: /^My reports/ }).click();
  await expect(page.getByText('Closed', { exact: true })).toBeVisible();
});

test('triage cannot list, count, search or open a corruption report', async ({
  app,
  backOffice,
  staffApi,
}) => {
  const triage = await staffApi('triage');
  const { total } = (await triage.get('/reports')).data;
  const reference = await sendCorruptionReport(app);

  await backOffice.signIn('triage');

  await expect(backOffice.page.getByText(`1-${total} of ${total}`)).toBeVisible();
  await expect(backOffice.page.getByText(reference)).toHaveCount(0);
  for (const filter of [{ q: reference }, { q: 'Zelengrad' }, { kind: 'corruption' }]) {
    await backOffice.open(`/reports?filter=${JSON.stringify(filter)}`);
    await expect(backOffice.page.getByRole('heading', { name: 'No matches' })).toBeVisible();
  }
  await backOffice.open(`/reports/${reference}/show`);
  await expect(backOffice.page.getByRole('heading', { name: 'Not found' })).toBeVisible();
});

for (const role of ['editor', 'admin'] as const) {
  test(`${role} cannot list, count, search or open a corruption report`, async ({
    app,
    backOffice,
    staffApi,
  }) => {
    const reference = await sendCorruptionReport(app);
    const api = await staffApi(role);

    await backOffice.signIn(role);

    await expect(backOffice.page.getByRole('navigation').first()).not.toContainText('Reports');
    for (const path of ['/reports', `/reports?q=${reference}`, `/reports/${reference}`]) {
      await expect(api.get(path)).rejects.toThrow(/403/);
    }
    for (const route of ['/reports', `/reports/${reference}/show`]) {
      await backOffice.open(route);
      await expect(backOffice.page.getByRole('heading', { name: 'No access' })).toBeVisible();
    }
  });
}

test('a report moved to internal affairs leaves the triage inbox', async ({
  backOffice,
  staffApi,
}) => {
  const reference = await findCrimeReport(await staffApi('triage'));
  await backOffice.signIn('triage');
  await backOffice.page.getByRole('link', { name: reference }).click();

  await backOffice.pressButton('Move to internal affairs');
  await backOffice.pressButton('Move report');

  await expect(backOffice.page.getByRole('table')).toBeVisible();
  await expect(backOffice.page.getByText(reference)).toHaveCount(0);
});

test('one visit to a report is audited as one opening of it and of its photo', async ({
  backOffice,
  staffApi,
}) => {
  const staff = await staffApi('all');
  const reference = await findCrimeReport(staff, 1);
  await backOffice.signIn('triage');

  await backOffice.page.getByRole('link', { name: reference }).click();
  await expect(backOffice.page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await backOffice.pressButton('Assign to me');
  await expect(backOffice.page.getByRole('button', { name: 'Unassign' })).toBeVisible();

  const { data } = await staff.get('/audit-events?account_email=triage@pozornik.example');
  expect(data.items.map(event => event.action)).toEqual([
    'update',
    'open_photo',
    'open',
    'sign_in',
  ]);
});

test('a message that could not be sent keeps its text', async ({
  backOffice,
  server,
  staffApi,
}) => {
  const reference = await findCrimeReport(await staffApi('triage'));
  await backOffice.signIn('triage');
  await backOffice.page.getByRole('link', { name: reference }).click();
  await backOffice.enterText('Message to the citizen', 'Which street was it?');
  await server.kill();

  await backOffice.pressButton('Send to citizen');

  await expect(backOffice.page.getByRole('alert')).toContainText('Delivery not confirmed.');
  await expect(backOffice.page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'Which street was it?',
  );
});
