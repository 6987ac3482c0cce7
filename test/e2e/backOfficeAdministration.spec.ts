import { expect, test } from './support';

test.beforeEach(({ backOffice }) => backOffice.signIn('admin'));

test('a warning shows until the inbox has an enabled account', async ({ backOffice, staffApi }) => {
  const admin = await staffApi('admin');
  for (const account of (await admin.get('/accounts?role=internal_affairs')).data.items) {
    await admin.put(`/accounts/${account.id}`, { ...account, disabled: true });
  }
  await backOffice.open('/accounts/create');
  const warning = backOffice.page.getByText('No enabled account has the role “Internal affairs”');
  await expect(warning).toBeVisible();

  await backOffice.enterText('Email', 'inspector@pozornik.example');
  await backOffice.enterText('Password', 'a long enough password');
  await backOffice.page.getByRole('checkbox', { name: /^Internal affairs/ }).check();
  await backOffice.saveRecord();

  await expect(warning).toBeHidden();
});

test('the menu holds only what the role allows', async ({ backOffice }) => {
  await expect(backOffice.page.getByRole('navigation').getByRole('link')).toHaveText([
    /Datasets/,
    /Accounts/,
    /Audit log/,
  ]);
});

test('the language switch gives Serbian in Latin script', async ({ backOffice }) => {
  await backOffice.pressButton('Srpski');

  await expect(backOffice.page.getByRole('heading', { name: 'Nevažeća dokumenta' })).toBeVisible();
});

test('signing out ends the session', async ({ backOffice }) => {
  await backOffice.page.getByRole('link', { name: 'Sign out' }).click();
  await expect(backOffice.page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await backOffice.open('/accounts');

  await expect(backOffice.page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a narrow window opens the menu from a button', async ({ backOffice }) => {
  await backOffice.page.setViewportSize({ width: 900, height: 700 });

  await backOffice.pressButton('Menu');
  await backOffice.page.getByRole('link', { name: 'Audit log' }).click();

  await expect(backOffice.page.getByRole('heading', { name: 'Audit log' })).toBeVisible();
});

test('a disabled account cannot sign in', async ({ backOffice, staffApi }) => {
  await backOffice.open('/accounts');
  await backOffice.page.getByRole('link', { name: 'editor@pozornik.example' }).click();
  await backOffice.page.getByLabel('Account is disabled').check();

  await backOffice.saveRecord();

  await expect(staffApi('editor')).rejects.toThrow(/401/);
});
