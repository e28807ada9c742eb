import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { jwtVerify } from 'jose';
import { appleStore } from '../src/billing/apple';
import { googleStore } from '../src/billing/google';
import { certificateChain } from './certificate-chain';

const APP_ID = 'app.bringsel';
const GOOGLE_PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

const APPLE_STATUS = { active: 1, cancelled: 1, expired: 2, onHold: 3, grace: 4, refunded: 5 };
const GOOGLE_STATE = {
  active: 'ACTIVE',
  cancelled: 'CANCELED',
  expired: 'EXPIRED',
  onHold: 'ON_HOLD',
  grace: 'IN_GRACE_PERIOD',
  refunded: 'EXPIRED',
  pending: 'PENDING',
  paused: 'PAUSED',
};

/**
 * The App Store Server API and the Android Publisher API on loopback, with the server's real clients for them.
 * A test changes what `sell` returns, and the stores answer accordingly.
 */
export async function startLoopbackStores() {
  const chain = await certificateChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const sold = new Map();
  const outage = { active: false };

  const transactionOf = (sale) => ({
    bundleId: APP_ID,
    environment: 'Production',
    originalTransactionId: sale.id,
    productId: sale.productId,
    appAccountToken: sale.buyerId,
    expiresDate: sale.paidUntil,
    revocationDate: sale.state === 'refunded' ? Date.now() : undefined,
  });

  const api = Fastify({ routerOptions: { maxParamLength: 2_000 } });
  api.addHook('preHandler', async (request, reply) => {
    request.sale = sold.get(request.params.id?.replace(':acknowledge', ''));
    if (outage.active) return reply.status(503).send();
    if (!request.sale) return reply.status(404).send();
  });

  api.get('/inApps/v1/subscriptions/:id', async ({ sale, headers }, reply) => {
    const { payload, protectedHeader } = await jwtVerify(headers.authorization.slice(7), apiKey.publicKey, {
      issuer: 'issuer',
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    });
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'key') return reply.status(401).send();
    const status = {
      originalTransactionId: sale.id,
      status: APPLE_STATUS[sale.state],
      signedTransactionInfo: await chain.sign(transactionOf(sale)),
      signedRenewalInfo: await chain.sign({
        autoRenewStatus: sale.state === 'cancelled' ? 0 : 1,
        gracePeriodExpiresDate: sale.graceUntil,
      }),
    };
    return { data: [{ lastTransactions: [status] }] };
  });

  const google = {
    onRequest: async ({ headers }, reply) => {
      if (headers.authorization !== 'Bearer access') return reply.status(401).send();
    },
  };
  api.get(`${GOOGLE_PURCHASES}/subscriptionsv2/tokens/:id`, google, ({ sale }) => ({
    subscriptionState: `SUBSCRIPTION_STATE_${GOOGLE_STATE[sale.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${sale.acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: sale.replaces,
    externalAccountIdentifiers: sale.buyerId && { obfuscatedExternalAccountId: sale.buyerId },
    lineItems: [{ productId: sale.productId, expiryTime: new Date(sale.graceUntil ?? sale.paidUntil) }],
  }));
  api.post(`${GOOGLE_PURCHASES}/subscriptions/:productId/tokens/:id`, google, ({ sale, params }) => {
    sale.acknowledged = params.productId === sale.productId && params.id.endsWith(':acknowledge');
    return '';
  });

  const apiUrl = await api.listen({ host: '127.0.0.1', port: 0 });
  const appleAccess = { bundleId: APP_ID, issuerId: 'issuer', keyId: 'key', privateKey: apiKey.privateKey };

  return {
    chain,
    outage,
    transactionOf,
    close: () => api.close(),
    stores: new Map([
      ['apple', appleStore({ ...appleAccess, root: chain.root, apiUrls: { Production: apiUrl } })],
      ['google', googleStore({ packageName: APP_ID, apiUrl, accessToken: async () => 'access' })],
    ]),

    /** `proof` is what the phone would send to the server. */
    async sell(store, terms) {
      const id = store === 'apple' ? String(randomInt(2 ** 47)) : `token.${randomUUID()}`;
      const sale = { id, state: 'active', productId: 'premium_monthly', acknowledged: false, ...terms };
      sold.set(id, sale);
      const receipt = store === 'apple' ? await chain.sign(transactionOf(sale)) : id;
      return Object.assign(sale, { proof: { store, receipt } });
    },

    async notificationOf(sale) {
      if (sale.proof.store === 'apple') {
        const signedTransactionInfo = await chain.sign(transactionOf(sale));
        return { signedPayload: await chain.sign({ data: { signedTransactionInfo } }) };
      }
      const kind = sale.state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      return { message: { data: btoa(JSON.stringify({ [kind]: { purchaseToken: sale.id } })) } };
    },
  };
}
