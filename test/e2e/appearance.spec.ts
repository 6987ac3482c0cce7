import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { strings } from '../../src/i18n/strings';
import { scenarios } from './scenes';
import { findLayoutDefects } from './scenes/findLayoutDefects';
import { createSceneDriver } from './scenes/sceneDriver';
import { expect, stubTest } from './support';

/** The smallest phone that the app supports, in the script that runs longest. */
const VIEWPORT = { width: 320, height: 568 };
const LANGUAGE = 'cyrillic';
const VARIANTS = [
  { fontScale: 1, colorScheme: 'light' },
  { fontScale: 2, colorScheme: 'dark' },
] as const;

/** Emergency, and the button that submits a form. */
const ESSENTIAL_LABELS = [
  strings.home.emergency.sr,
  strings.reportForm.submitReport.sr,
  strings.reportForm.submit.sr,
  strings.checks.check.sr,
];

async function listSeriousViolations(page: Page): Promise<string[]> {
  // A web view runs no script, so axe cannot enter it.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Lists the essential controls that are partly off screen, or covered without a dialog open. */
function listUnreachableControls(page: Page): Promise<string[]> {
  const name = new RegExp(`^(${ESSENTIAL_LABELS.join('|')})$`);
  const controls = page.getByRole('button', { name }).or(page.getByRole('tab', { name }));
  return controls.evaluateAll(elements =>
    elements
      // An SMS card's Send has the same label, and scrolls with its card.
      .filter(element => !element.closest('[role="group"]'))
      .filter(element => {
        const { x, y, width, height, right, bottom } = element.getBoundingClientRect();
        const isWhole = x >= 0 && y >= 0 && right <= innerWidth && bottom <= innerHeight;
        const topElement = document.elementFromPoint(x + width / 2, y + height / 2);
        const isCovered = !element.contains(topElement) && !element.ariaDisabled;
        return !isWhole || (isCovered && !document.querySelector('dialog, [role="dialog"]'));
      })
      .map(element => `"${element.ariaLabel}" is unreachable`),
  );
}

async function expectNoDefects(page: Page, sceneName: string) {
  const defects = [
    ...(await page.evaluate(findLayoutDefects)),
    ...(await listUnreachableControls(page)),
    ...(await listSeriousViolations(page)),
  ];
  expect.soft(defects, `defects of scene ${sceneName}`).toEqual([]);
}

for (const { fontScale, colorScheme } of VARIANTS) {
  stubTest.describe(`at 320 wide, ${fontScale * 100}% text, ${colorScheme}`, () => {
    stubTest.use({ viewport: VIEWPORT, colorScheme });

    for (const [name, runScenario] of Object.entries(scenarios)) {
      stubTest(`${name} fits and is accessible`, async ({ app, page, stub }) => {
        const onScene = (sceneName: string) => expectNoDefects(page, sceneName);
        await runScenario(createSceneDriver({ app, stub, language: LANGUAGE, fontScale, onScene }));
      });
    }

    stubTest('every service on Home fits', async ({ app, page, stub }) => {
      const onScene = async () => expect(await page.evaluate(findLayoutDefects)).toEqual([]);
      const driver = createSceneDriver({ app, stub, language: LANGUAGE, fontScale, onScene });
      // Home's list renders only what is near the viewport.
      await page.setViewportSize({ ...VIEWPORT, height: 6000 });
      await driver.launch();
      await driver.markScene('home', 'Полицијске станице');
    });
  });
}
