/* global fetch */
// The PAYMENT_PROVIDER of the soak's servers: a client of the provider in ../provider.ts.
import { createHmac } from 'node:crypto';

const { SOAK_PROVIDER_URL, SOAK_PROVIDER_SECRET } = process.env;

async function ask(path, question) {
  const reply = await fetch(new URL(path, SOAK_PROVIDER_URL), {
    method: 'POST',
    body: JSON.stringify(question),
  });
  if (!reply.ok) throw new Error(`The provider answered ${reply.status}`);
  return reply.json();
}

export default {
  lookUp: (checkoutId) => ask('/look-up', { checkoutId }),
  refund: (request) => ask('/refund', request),
  async readCallback({ body, headers }) {
    const signature = createHmac('sha256', SOAK_PROVIDER_SECRET).update(body).digest('hex');
    return headers['x-signature'] === signature ? JSON.parse(body) : null;
  },
};
