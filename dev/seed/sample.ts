import type { Dog, Organization, User } from '@bringsel/core';
import type { Context } from '@bringsel/server/src/context';
import type { RecordTransaction } from '@bringsel/server/src/records/transaction';

/** What the parts of the seed build on. They all write in one transaction. */
export type Sample = {
  context: Context;
  records: RecordTransaction;
  organization: Organization;
  handler: User;
  trainer: User;
  commander: User;
  admin: User;
  /** Everyone in the team, the four above first. */
  members: User[];
  /** The handler's area dog and mantrailer. */
  kira: Dog;
  bodo: Dog;
  /** All the team's dogs, those two first. */
  dogs: Dog[];
};

/** The same numbers from 0 to 1 for the same seed. */
export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 0x9e3779b1) >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export const specialtyOf = ({ breed }: Dog): 'mantrailing' | 'area' =>
  /hound/i.test(breed) ? 'mantrailing' : 'area';
