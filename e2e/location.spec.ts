import { spot } from '../server/src/testing/server';
import { moveDevice } from './support/browser';
import { button, goOffline } from './support/ordering';
import { expect, test } from './support/test';

test('with location denied, a searched address serves; going offline shows the banner', async ({ server, open }) => {
  const customer = await server.customer();
  const page = await open(customer, { at: null, viewport: { width: 320, height: 568 } });
  await expect(page.getByText('Location permission is off')).toBeVisible();
  await button(page, 'Search address').click();
  await page.getByLabel('Street, place or neighbourhood').fill('moda');
  await button(page, /^Moda Caddesi/)
    .first()
    .click();
  await test.step('on a small phone the map keeps its room, until the grip raises the sheet', async () => {
    const mapHeight = async () => (await page.getByRole('region', { name: 'Map' }).first().boundingBox())!.height;
    const saveThis = page.getByRole('checkbox', { name: 'Save this address' });
    await expect(button(page, 'Deliver here')).toBeEnabled();
    expect(await mapHeight()).toBeGreaterThan(280);
    await expect(saveThis).not.toBeInViewport();
    // As a browser's keyboard leaves it: now the map gives way to the form.
    await page.setViewportSize({ width: 320, height: 340 });
    await expect.poll(mapHeight).toBeLessThan(100);
    await expect(page.getByText('Drag the map to your door')).toBeHidden();
    await page.setViewportSize({ width: 320, height: 568 });
    await button(page, 'Show more').click();
    await expect(saveThis).toBeInViewport();
  });
  await button(page, 'Deliver here').click();
  await expect(button(page, /Deliver to\s*Moda/)).toBeVisible();
  expect((await customer.call('GET /addresses')).items).toEqual([]);

  const banner = page.getByText('You’re offline');
  await goOffline(page);
  await expect(banner).toBeVisible();
  await page.context().setOffline(false);
  await expect(banner).toBeHidden();
});

test('no fix, a device outside the demo town and a poor fix each have a way forward', async ({ server, open }) => {
  const page = await open(await server.customer());
  await page.context().setGeolocation(null);
  await page.reload();
  await expect(page.getByText('Location not found')).toBeVisible();

  await page.context().setGeolocation({ latitude: spot.lat, longitude: spot.lng, accuracy: 900 });
  await expect(page.getByText('It may be off by 900 m')).toBeVisible();
  await button(page, /^Deliver to/).click();
  await button(page, 'Deliver to my location').click();
  await expect(page.getByText('Within 900 m')).toBeVisible();
  const named = page.waitForRequest(
    (request) => request.url().includes('/geo/reverse') && !request.url().includes(`lat=${spot.lat}&`),
  );
  // A drag counts only once the map has loaded.
  await expect(async () => {
    await page.mouse.move(120, 300);
    await page.mouse.down();
    await page.mouse.move(120, 330, { steps: 4 });
    await page.mouse.up();
    await expect(page.getByText('Within 900 m')).toBeHidden({ timeout: 2000 });
  }).toPass();
  expect(Number(new URL((await named).url()).searchParams.get('lat'))).toBeGreaterThan(spot.lat);
  await button(page, 'Back').click();

  await moveDevice(page, { lat: 52.52, lng: 13.4 });
  await button(page, 'Try again').waitFor({ state: 'hidden' });
  await button(page, 'Put me in Kadıköy').click();
  await page.reload();
  await expect(button(page, /Where I am/)).toBeVisible();
  await expect(button(page, 'Put me in Kadıköy')).toBeHidden();
});
