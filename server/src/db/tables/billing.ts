import type { PremiumPlan, Renewal } from '@bringsel/core';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { owningUser } from './users';

/** Not a synced record, so that no device can write one. The key binds a purchase to one account. */
export const subscriptions = pgTable(
  'subscriptions',
  {
    source: text().notNull(),
    /** What the store knows the subscription by. */
    reference: text().notNull(),
    userId: owningUser(),
    plan: text().$type<PremiumPlan>(),
    /** Null for an operator's grant without an end. */
    expiresAt: instant(),
    renewal: text().$type<Renewal>().notNull(),
    checkedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.source, table.reference] }), index().on(table.userId)],
);
