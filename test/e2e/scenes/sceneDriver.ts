import { expect, type Locator, type Request } from '@playwright/test';
import { services } from '../../../dev/stub/registry';
import type { StubServer } from '../../../dev/stub/stubServer';
import type { LocalizedText } from '../../../src/api/types';
import { createI18n } from '../../../src/i18n/createI18n';
import { resolveText, type Language } from '../../../src/i18n/language';
import type { Report } from '../../../src/stores/reportRecord';
import { getReportKey } from '../../../src/stores/reportStorage';
import type { AppDriver } from '../support';
import { waitForRender } from './waitForRender';

/** Longer than any test. */
const STALL_DELAY_MS = 3_600_000;
const SCROLL_STEP_PX = 400;

export interface SceneOptions {
  app: AppDriver;
  stub: StubServer;
  language: Language;
  fontScale: number;
  /** Called with the scene on screen and fully rendered. */
  onScene: (sceneName: string) => Promise<void>;
}

interface LaunchOptions {
  /** The preview's URL parameters. */
  parameters?: Record<string, string>;
  /** Stored on the device before the launch. */
  reports?: Pick<Report, 'localId'>[];
}

/** Matches an accessible name that is `label`, or `label` followed by details. */
function matchLabel(label: string): RegExp {
  return new RegExp(`^${label.replace(/[$()*+./?[\\\]^{|}]/g, '\\$&')}($|[,:])`);
}

export function createSceneDriver({ app, stub, language, fontScale, onScene }: SceneOptions) {
  const { page } = app;
  const { t } = createI18n(language);
  const stalledPaths: string[] = [];
  const pendingRequests = new Set<Request>();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  const localizeText = (text: LocalizedText) => resolveText(text, language);
  const findText = (text: string) => page.getByText(text).filter({ visible: true }).last();
  const findControl = (label: string, role: 'button' | 'radio' | 'switch' | 'tab' = 'button') =>
    page.getByRole(role, { name: matchLabel(label) }).last();

  async function waitForIdle() {
    await expect
      .poll(
        async () => {
          await waitForRender(page);
          const urls = [...pendingRequests].map(request => request.url());
          return urls.filter(url => !stalledPaths.some(path => url.includes(path)));
        },
        { intervals: [0], message: 'pending requests' },
      )
      .toEqual([]);
  }

  async function launch({ parameters, reports = [] }: LaunchOptions = {}) {
    await page.addInitScript(
      items => items.forEach(({ key, json }) => window === top && localStorage.setItem(key, json)),
      reports.map(report => ({ key: getReportKey(report.localId), json: JSON.stringify(report) })),
    );
    // A navigation abandons requests without reporting their end.
    pendingRequests.clear();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await app.open({ language, parameters: { ...parameters, fontScale: String(fontScale) } });
    await expect(findControl(t('home.settings'))).toBeVisible();
    await waitForIdle();
  }

  /** Leaves each request under `path` unanswered, so that a loading or busy state stays. */
  function stallRequests(path: string) {
    stalledPaths.push(path);
    stub.addFault({ path, delay_ms: STALL_DELAY_MS });
  }

  async function searchHome(text: string) {
    const searchBox = page.getByRole('searchbox', { name: t('home.search') });
    await searchBox.fill(text);
    await waitForRender(page);
    await searchBox.evaluate(element => element.scrollIntoView({ block: 'end' }));
    await waitForRender(page);
  }

  /** Opens a service from Home. Its search finds one that the list has not rendered yet. */
  async function openService(serviceId: string) {
    const service = services.find(({ id }) => id === serviceId);
    if (!service) throw new Error(`serviceId "${serviceId}" is not in the stub's registry`);
    await searchHome(localizeText(service.title));
    await findControl(localizeText(service.title)).click();
  }

  /** Scrolls `target` to the top, first scrolling down until a virtualized list renders it. */
  async function scrollTo(target: Locator) {
    await expect(async () => {
      await waitForRender(page);
      const isRendered = await target.isVisible();
      if (!isRendered) {
        await page.mouse.move(160, 400);
        await page.mouse.wheel(0, SCROLL_STEP_PX);
      }
      expect(isRendered, `${String(target)} is rendered`).toBe(true);
    }).toPass({ intervals: [0] });
    await target.evaluate(element => element.scrollIntoView({ block: 'start' }));
    await waitForRender(page);
  }

  /** Declares a scene, which is reached once `marker` (a text or an element) is visible. */
  async function markScene(sceneName: string, marker: string | Locator) {
    await expect(typeof marker === 'string' ? findText(marker) : marker).toBeVisible();
    await waitForIdle();
    await onScene(sceneName);
  }

  return {
    app,
    page,
    stub,
    t,
    localizeText,
    findText,
    findControl,
    skeleton: page.getByRole('progressbar', { name: t('common.loading') }),
    launch,
    waitForIdle,
    stallRequests,
    searchHome,
    openService,
    scrollTo,
    markScene,
    pressControl: (...args: Parameters<typeof findControl>) => findControl(...args).click(),
    // The button's label is shorter with large text.
    submitForm: () => page.getByRole('button', { name: t('reportForm.submit') }).click(),
    goBack: () => findControl(t('common.back')).click(),
    enterText: (label: string, text: string) =>
      page.getByRole('textbox', { name: label, exact: true }).first().fill(text),
  };
}

export type SceneDriver = ReturnType<typeof createSceneDriver>;

/** Scenarios by name. Each launches the app once and passes through one or more scenes. */
export type Scenarios = Record<string, (driver: SceneDriver) => Promise<void>>;
