import { expect, it } from 'vitest';
import { FREE_TIER, stillPremium } from './entitlement';

const DAY = 86_400_000;
const paid = { premium: true, expiresAt: 100 * DAY, source: 'apple', plan: 'monthly' };

it('trusts a renewing subscription for 30 days past its date', () => {
  expect(stillPremium({ ...paid, renewal: 'automatic' }, 129 * DAY)).toBe(true);
  expect(stillPremium({ ...paid, renewal: 'automatic' }, 130 * DAY)).toBe(false);
});

it.each(['none', 'overdue'])('ends on its date when the renewal is %s', (renewal) => {
  expect(stillPremium({ ...paid, renewal }, 100 * DAY - 1)).toBe(true);
  expect(stillPremium({ ...paid, renewal }, 100 * DAY)).toBe(false);
});

it('tells a grant without an end from the free tier', () => {
  expect(stillPremium({ ...FREE_TIER, premium: true }, 9_999 * DAY)).toBe(true);
  expect(stillPremium(FREE_TIER, 0)).toBe(false);
});
