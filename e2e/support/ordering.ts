import { expect, type Page } from '@playwright/test';
import { near, type Customer, type TestServer } from '../../server/src/testing/server';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

/** Screens under the one in front stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** A row such as "Subtotal ₺240.00". */
export const amount = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** With an address 100 m from the device, which is selected by itself. */
export async function customerAtHome(server: TestServer): Promise<Customer> {
  const customer = await server.customer();
  await customer.call('POST /addresses', { body: { label: 'Home', text: 'Yakın Sokak', flat: '7', ...near(100) } });
  return customer;
}

export async function payWith(page: Page, method: string) {
  await button(page, /^Payment: /).click();
  await page.getByRole('radio', { name: method }).click();
  await expect(button(page, `Payment: ${method}`)).toBeVisible();
}

/** Waits for Order tracking, and gives the parameters that name its order. */
export async function trackedOrder(page: Page) {
  await page.waitForURL(/\/orders\/[\w-]+$/);
  return { id: page.url().split('/').at(-1)! };
}

/** Waits for the map's worker first: cut off while it loads, it logs an error. */
export async function goOffline(page: Page) {
  await expect.poll(() => page.workers()[0]?.evaluate(() => 'worker' in globalThis)).toBe(true);
  await page.context().setOffline(true);
}
