// A CardGateway module as an operator would write one, for the stand-in provider of provider.ts.
async function ask(call, ...args) {
  const response = await fetch(`${process.env.PROVIDER_URL}/${call}`, { method: 'POST', body: JSON.stringify(args) });
  if (!response.ok) throw new Error(`The provider answered ${response.status}`);
  return (await response.json()) ?? undefined;
}

export default {
  authorize: (amountKurus, token, reference) => ask('authorize', amountKurus, token, reference),
  capture: (id, reference, amountKurus) => ask('capture', id, amountKurus),
  refund: (id) => ask('refund', id),
  cardFormUrl: async (returnUrl) => `https://cards.example/form?back=${encodeURIComponent(returnUrl)}`,
  describeCard: (token) => ask('describe', token),
};
