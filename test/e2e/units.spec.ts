import { expect, test } from './support';

const POSITION = { latitude: 44.84, longitude: 17.22 };

/** The spherical law of cosines, as a check that shares no code with the app's haversine. */
function measureDistanceKm({ lat, lon }) {
  const [lat1, lat2, deltaLon] = [POSITION.latitude, lat, lon - POSITION.longitude].map(
    degrees => (degrees * Math.PI) / 180,
  );
  const cosine =
    Math.sin(lat1) * Math.sin(lat2) + Math.cos(lat1) * Math.cos(lat2) * Math.cos(deltaLon);
  return 6371 * Math.acos(cosine);
}

async function openStations(page) {
  await page.getByRole('tab', { name: 'Units' }).click();
  await page.getByRole('radio', { name: 'Stations' }).click();
}

/** The list recycles its rows, so their order on screen is not their order in the document. */
async function readRowLabels(page) {
  const rows = page.getByRole('button', { name: / station, / });
  await rows.first().waitFor();
  return rows.evaluateAll(elements =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map(element => element.ariaLabel),
  );
}

test('acceptance check 1: the nearest station is first', async ({ app, page, request, server }) => {
  const { items } = await (await request.get(`${server.url}/v1/units`)).json();
  const expectedKm = Math.min(
    ...items.filter(unit => unit.type === 'station').map(measureDistanceKm),
  );
  await app.setPosition(POSITION);
  await app.open();

  await openStations(page);
  await page.getByText(/ km$/).first().waitFor();

  const distances = (await readRowLabels(page)).map(label => Number(/([\d.]+) km$/.exec(label)[1]));
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  expect(Math.abs(distances[0] - expectedKm)).toBeLessThanOrEqual(0.1);
});

test('acceptance check 2: without location, stations are alphabetical', async ({ app, page }) => {
  await app.open();

  await openStations(page);

  const labels = await readRowLabels(page);
  expect(labels).toEqual(labels.toSorted(new Intl.Collator('sr-Latn').compare));
  await expect(page.getByText(/\d k?m$/)).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Enable' })).toBeVisible();
});

test("acceptance check 3: Route hands over the unit's coordinates", async ({ app, page }) => {
  await app.open();
  await openStations(page);
  await page.getByRole('button', { name: /^Centar station/ }).click();

  await page.getByRole('button', { name: 'Route' }).click();

  expect((await app.readPreviewLog()).openedUrls).toEqual(['google.navigation:q=44.7722,17.191']);
});

test('the live view stops its requests when it is left', async ({ app, page }) => {
  const frameUrls = [];
  page.on('request', request => request.url().includes('frame=') && frameUrls.push(request.url()));
  await page.clock.install();
  await app.open();
  await page.getByRole('button', { name: 'Live view' }).click();
  await page.getByText(/^Last refreshed at/).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();
  const expectedUrls = new Set(frameUrls);
  await page.clock.runFor(60_000);

  expect(new Set(frameUrls)).toEqual(expectedUrls);
});
