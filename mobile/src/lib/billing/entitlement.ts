import { FREE_TIER, Refusal, stillPremium, type Entitlement, type PremiumPlan } from '@bringsel/core';
import type { AppSession } from '../session/app-session';
import type { Billing } from './billing';

/** The key under which the device keeps the server's last word, and the topic of queries that read it. */
export const ENTITLEMENT = 'entitlement';

type Till = { billing: Billing; asked: number; answered: number };
const tills = new WeakMap<AppSession, Till>();

function tillOf(session: AppSession): Till {
  if (!tills.has(session)) {
    tills.set(session, { billing: session.services.createBilling(session), asked: 0, answered: 0 });
  }
  return tills.get(session)!;
}

export const billingOf = (session: AppSession) => tillOf(session).billing;

/** An answer that was overtaken by a later one is dropped, so that it cannot undo a purchase. */
async function keep(session: AppSession, entitlement: Entitlement, turn = ++tillOf(session).asked) {
  const till = tillOf(session);
  if (turn < till.answered) return;
  till.answered = turn;
  await session.store.keep(ENTITLEMENT, entitlement);
}

export async function refreshEntitlement(session: AppSession): Promise<Entitlement> {
  const turn = ++tillOf(session).asked;
  const entitlement = await billingOf(session).getEntitlement();
  await keep(session, entitlement, turn);
  return entitlement;
}

/** Needs the server only if this device has never heard from it. */
export const knownEntitlement = async (session: AppSession): Promise<Entitlement> =>
  (await session.store.kept<Entitlement>(ENTITLEMENT)) ?? refreshEntitlement(session).catch(() => FREE_TIER);

/** For code that runs without a screen. */
export const isPremium = async (session: AppSession) =>
  stillPremium(await knownEntitlement(session), session.store.now());

async function expectPremium(session: AppSession, entitlement: Entitlement) {
  await keep(session, entitlement);
  if (!entitlement.premium) throw new Refusal('no_subscription', 'There is no running subscription.');
}

export const buyPremium = async (session: AppSession, plan: PremiumPlan) =>
  expectPremium(session, await billingOf(session).purchase(plan));

export const restorePremium = async (session: AppSession) =>
  expectPremium(session, await billingOf(session).restore());
