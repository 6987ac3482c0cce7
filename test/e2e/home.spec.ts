import { expect, stubTest } from './support';

const SERVICE_COUNT = 200;
const LAYOUTS = ['tile', 'card', 'row'];

const services = Array.from({ length: SERVICE_COUNT }, (_, index) => ({
  id: `guide-${index + 1}`,
  kind: 'page',
  title: `Guide ${index + 1}`,
  layout: LAYOUTS[Math.floor(index / 6) % LAYOUTS.length],
  status: 'active',
  version: 1,
  config: { body_html: '<p>Bring your ID card.</p>' },
}));

stubTest(
  'keeps the pinned buttons whole at 320 points and 200% text size',
  async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });

    await app.open({ parameters: { fontScale: '2' } });

    await expect(page.getByRole('button', { name: 'Emergency' })).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('button', { name: 'Settings' })).toBeInViewport({ ratio: 1 });
  },
);

stubTest.describe('Home with 200 services', () => {
  stubTest.beforeEach(async ({ app, page, stub }) => {
    const body = { groups: [{ id: 'guides', title: 'Guides', services }] };
    stub.addFault({ path: '/v1/services', status: 200, body });
    await app.open();
    await expect(page.getByRole('button', { name: 'Guide 1', exact: true })).toBeVisible();
  });

  stubTest('mounts only the services near the viewport', async ({ page }) => {
    const mountedCount = await page.getByRole('button', { name: /^Guide/ }).count();

    expect(mountedCount).toBeLessThan(SERVICE_COUNT / 3);
  });

  stubTest('scrolls to the last service with Emergency still pinned', async ({ page }) => {
    await page.getByRole('heading', { name: 'Guides' }).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(page.getByText('Guide 200')).toBeInViewport({ timeout: 500 });
    }).toPass();

    await expect(page.getByRole('button', { name: 'Emergency' })).toBeInViewport();
  });

  stubTest('finds a service as its name is typed', async ({ page }) => {
    await page.getByRole('searchbox').pressSequentially('guide 187');

    await expect(page.getByRole('button', { name: /^Guide/ })).toHaveText([/Guide 187/]);
  });
});
