import type { Page } from '@playwright/test';
import { TEST_PASSWORD, testAccounts, type TestAccountName } from '../../../dev/fixtures/accounts';

export interface BackOfficeDriver {
  page: Page;
  /** Opens a route of the back office, such as `/reports`. */
  open: (route?: string) => Promise<void>;
  /** Signs in through the login form. */
  signIn: (name: TestAccountName) => Promise<void>;
}

export function createBackOfficeDriver(page: Page, serverUrl: string): BackOfficeDriver {
  async function open(route = '/') {
    await page.goto(`${serverUrl}/backoffice/#${route}`);
  }

  return {
    page,
    open,
    async signIn(name) {
      await open('/login');
      await page.getByRole('textbox', { name: 'Email' }).fill(testAccounts[name].email);
      await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
      await page.getByRole('button', { name: 'Sign in' }).click();
      await page.waitForURL(url => !url.hash.startsWith('#/login'));
    },
  };
}
