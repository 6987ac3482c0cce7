import { scenarios } from '../e2e/scenes';
import { createSceneDriver } from '../e2e/scenes/sceneDriver';
import { waitForRender } from '../e2e/scenes/waitForRender';
import { stubTest } from '../e2e/support';
import { getScenePath } from './paths';

/** Without the system's bars, which the preview does not draw. */
const LARGE_PHONE = { width: 390, height: 762 };
const SMALL_PHONE = { width: 320, height: 620 };

const DISPLAYS = [
  { fontScale: 1, viewport: LARGE_PHONE, colorSchemes: ['light', 'dark'] },
  { fontScale: 1, viewport: SMALL_PHONE, colorSchemes: ['light', 'dark'] },
  { fontScale: 2, viewport: SMALL_PHONE, colorSchemes: ['light'] },
] as const;

for (const language of ['english', 'cyrillic'] as const) {
  for (const { fontScale, viewport, colorSchemes } of DISPLAYS) {
    const launchName = `${language}-${viewport.width}-${fontScale * 100}`;

    for (const [name, runScenario] of Object.entries(scenarios)) {
      stubTest(`${launchName} ${name}`, async ({ app, page, stub }) => {
        // The app follows the color scheme as it runs, so one launch serves both.
        async function onScene(sceneName: string) {
          for (const colorScheme of colorSchemes) {
            await page.emulateMedia({ colorScheme });
            await waitForRender(page);
            const path = getScenePath(`${launchName}-${colorScheme}`, sceneName);
            await page.screenshot({ path });
          }
        }

        await page.setViewportSize(viewport);
        await runScenario(createSceneDriver({ app, stub, language, fontScale, onScene }));
      });
    }
  }
}
