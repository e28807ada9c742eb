import { z } from 'zod';

export const PREMIUM_FEATURES = [
  'patternEditor',
  'trailCompare',
  'trackerInput',
  'offlineMaps',
  'gpxExport',
] as const;
export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export const PREMIUM_PLANS = ['yearly', 'monthly'] as const;
export type PremiumPlan = (typeof PREMIUM_PLANS)[number];

/** The same in both stores. */
export const productIdOf = (plan: PremiumPlan) => `premium_${plan}`;

export const planOfProduct = (productId: string) =>
  PREMIUM_PLANS.find((plan) => productIdOf(plan) === productId);

export const shopSchema = z.object({
  stores: z.array(z.string()).describe('The stores whose purchases this server can confirm.'),
  termsUrl: z.url({ protocol: /^https?$/ }).nullable(),
  privacyUrl: z.url({ protocol: /^https?$/ }).nullable(),
});
export type Shop = z.infer<typeof shopSchema>;

export const purchaseSchema = z.object({
  store: z.string().max(20).describe('`apple` or `google`.'),
  receipt: z.string().min(1).max(20_000).describe("Apple's signed transaction, or Google's purchase token."),
});
export type PurchaseProof = z.infer<typeof purchaseSchema>;
