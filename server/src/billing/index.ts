import { entitlementSchema, purchaseSchema, shopSchema } from '@bringsel/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { countAttempt, type Limit } from '../auth/limits';
import type { Feature } from '../context';
import { subscriptions } from '../db/schema';
import { entitlementOf } from './entitlements';
import { checkDueSubscriptions } from './routine-checks';
import { claimSubscription, refreshSubscription, storeNamed } from './subscriptions';

export { grantPremium, hasPremium, requirePremium, revokePremium } from './entitlements';

const RECEIPT_LIMIT: Limit = { name: 'receipts', attempts: 60, minutes: 10 };
const NOTIFICATION_LIMIT: Limit = { name: 'store notifications', attempts: 600, minutes: 10 };

export const billing: Feature = (app, context) => {
  const { db, settings, stores, jobs, now } = context;
  const response = { 200: entitlementSchema };
  jobs.every('29 * * * *', 'check_subscriptions', () => checkDueSubscriptions(context));

  app.get(
    '/api/billing/shop',
    { schema: { summary: 'Where Premium can be bought for this server.', response: { 200: shopSchema } } },
    () => ({
      stores: [...stores.keys()],
      termsUrl: settings.TERMS_URL ?? null,
      privacyUrl: settings.PRIVACY_URL ?? null,
    }),
  );

  app.get(
    '/api/billing/entitlement',
    { schema: { summary: 'Whether the account has Premium, and until when.', response } },
    async ({ userId }) => {
      await checkDueSubscriptions(context, eq(subscriptions.userId, userId));
      return entitlementOf(db, userId, now());
    },
  );

  app.post(
    '/api/billing/purchases',
    {
      schema: {
        summary: 'Confirms a purchase with its store and binds it to the account.',
        body: purchaseSchema,
        response,
      },
    },
    async ({ userId, body }) => {
      await countAttempt(context, RECEIPT_LIMIT, userId);
      const reference = await storeNamed(context, body.store).referenceInReceipt(body.receipt);
      await claimSubscription(context, { source: body.store, reference }, userId);
      return entitlementOf(db, userId, now());
    },
  );

  app.post(
    '/api/billing/notifications/:store',
    {
      config: { public: true },
      schema: {
        summary: 'Takes a notification from Apple or Google, and asks that store about the subscription.',
        params: purchaseSchema.pick({ store: true }),
        body: z.looseObject({}),
      },
    },
    async ({ params, body, ip }) => {
      await countAttempt(context, NOTIFICATION_LIMIT, ip);
      const reference = await storeNamed(context, params.store).referenceInNotification(body);
      if (reference) await refreshSubscription(context, { source: params.store, reference });
      return {};
    },
  );
};
