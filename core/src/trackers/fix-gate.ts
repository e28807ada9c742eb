import { haversineM } from '../geo';
import type { Fix } from '../tracks/fix';

/** Faster than a dog, a car on a forest road or a search drone. */
const TOP_SPEED = 50;
const SLACK_M = 100;

/**
 * Keeps a tracker's false points out. A fix that cannot follow from the last one passes only if the next bears it out.
 * So does one that leaps over `longestLeapMs` ahead, whose wrong time would shut out all that follow.
 */
export class FixGate {
  private doubted: Fix | null = null;

  constructor(
    private readonly longestLeapMs: number,
    private last?: Fix,
  ) {}

  admit(fix: Fix): Fix[] {
    const { last, doubted } = this;
    if (last && fix.t <= last.t) return [];
    const isInLine = last && this.canFollow(last, fix);
    if (!isInLine && !(doubted && this.canFollow(doubted, fix))) {
      this.doubted = fix;
      return [];
    }
    [this.last, this.doubted] = [fix, null];
    return isInLine ? [fix] : [doubted!, fix];
  }

  private canFollow(from: Fix, to: Fix) {
    const leapMs = to.t - from.t;
    const reachM = (TOP_SPEED * leapMs) / 1000 + SLACK_M + (from.acc ?? 0) + (to.acc ?? 0);
    return leapMs > 0 && leapMs <= this.longestLeapMs && haversineM(from, to) <= reachM;
  }
}
