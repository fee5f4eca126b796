import { Client } from '../../server/src/demo/client';
import { town } from '../../server/src/demo/town';
import { TestUser } from '../../server/src/testing/user';

/** Signs in as the demo's first sample account of that role. */
export async function sampleUser(url: string, role: string) {
  const visitor = new Client(url);
  const { phone } = (await visitor.call('GET /demo/accounts')).items.find((account) => account.role === role)!;
  const { token, user } = await visitor.signIn(phone);
  return new TestUser(url, token, user.id, phone);
}

/** The sample customer orders two 120 TRY dishes by card from the sample partner, who accepts. */
export async function acceptedDemoOrder(url: string) {
  const [customer, partner] = [await sampleUser(url, 'customer'), await sampleUser(url, 'partner')];
  const restaurantId = (await partner.call('GET /partner/restaurant')).id;
  const { menu } = await customer.call('GET /restaurants/:id', { params: { id: restaurantId }, query: town.spot });
  const dish = menu.find(
    ({ priceKurus, optionGroups }) => priceKurus === 12_000 && optionGroups.every(({ min }) => !min),
  )!;
  const { id } = await customer.call('POST /orders', {
    body: {
      restaurantId,
      addressId: (await customer.call('GET /addresses')).items[0].id,
      paymentMethodId: (await customer.call('GET /payment-methods')).items.find(({ isDefault }) => isDefault)!.id,
      items: [{ menuItemId: dish.id, qty: 2 }],
      totalKurus: 25_500,
    },
  });
  await partner.call('POST /orders/:id/accept', { params: { id } });
  return { params: { id }, customer, partner };
}
