// A CardGateway module as an operator would write one, for the stand-in provider of provider.ts.
async function ask(call, ...args) {
  const response = await fetch(`${process.env.PROVIDER_URL}/${call}`, { method: 'POST', body: JSON.stringify(args) });
  if (!response.ok) throw new Error(`The provider answered ${response.status}`);
  return (await response.json()) ?? undefined;
}

export default {
  authorize: (amountKurus, token, reference) => ask('authorize', amountKurus, token, reference),
  capture: (id, reference, amountKurus) => ask('capture', id, amountKurus),
  refund: (id, reference, amountKurus) => ask('refund', id, amountKurus),
  lookUp: (reference) => ask('lookUp', reference),
  // This provider challenges nobody, and stores no cards.
  handleCallback: async () => undefined,
  forgetCard: async () => undefined,
  cardFormUrl: async (returnUrl) => `https://cards.example/form?back=${encodeURIComponent(returnUrl)}`,
  describeCard: (token) => ask('describe', token),
};
