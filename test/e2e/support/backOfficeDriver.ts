import type { FileChooser, Locator, Page } from '@playwright/test';
import { TEST_PASSWORD, testAccounts, type TestAccountName } from '../../../dev/fixtures/accounts';

export interface BackOfficeDriver {
  page: Page;
  /** Opens a route of the back office, such as `/reports`. */
  open: (route?: string) => Promise<void>;
  /** Signs in through the login form. */
  signIn: (name: TestAccountName) => Promise<void>;
  pressButton: (name: string, scope?: Locator) => Promise<void>;
  enterText: (label: string, text: string, scope?: Locator) => Promise<void>;
  selectOption: (label: string, option: string, scope?: Locator) => Promise<void>;
  /** Presses the button that opens the file chooser. */
  chooseFile: (buttonName: string, file: Parameters<FileChooser['setFiles']>[0]) => Promise<void>;
  /** Saves the open editor, and waits for the confirmation. */
  saveRecord: () => Promise<void>;
}

export function createBackOfficeDriver(page: Page, serverUrl: string): BackOfficeDriver {
  async function open(route = '/') {
    // A change of the fragment alone would bypass the router and reload nothing.
    await page.goto('about:blank');
    await page.goto(`${serverUrl}/backoffice/#${route}`);
  }

  const body = page.locator('body');

  function pressButton(name: string, scope = body) {
    return scope.getByRole('button', { name, exact: true }).click();
  }

  function enterText(label: string, text: string, scope = body) {
    const name = { name: label };
    return scope.getByRole('textbox', name).or(scope.getByRole('spinbutton', name)).fill(text);
  }

  return {
    page,
    open,
    pressButton,
    enterText,
    async selectOption(label, option, scope = body) {
      await scope.getByRole('combobox', { name: label }).click();
      await page.getByRole('option', { name: option, exact: true }).click();
      await page.getByRole('listbox').waitFor({ state: 'detached' });
    },
    async chooseFile(buttonName, file) {
      const fileChooser = page.waitForEvent('filechooser');
      await pressButton(buttonName);
      await (await fileChooser).setFiles(file);
    },
    async saveRecord() {
      await pressButton('Save');
      await page.getByRole('alert').getByText('Saved', { exact: true }).waitFor();
    },
    async signIn(name) {
      await open('/login');
      await enterText('Email', testAccounts[name].email);
      await enterText('Password', TEST_PASSWORD);
      await pressButton('Sign in');
      await page.getByRole('heading', { name: 'Welcome' }).waitFor({ state: 'detached' });
    },
  };
}
