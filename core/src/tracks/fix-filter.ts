import { clamp, minBy } from 'es-toolkit';
import { haversineM, isAccurate, trackDistanceM } from '../geo';
import { simplifyLine } from '../trails/simplify';
import { isRealPosition, type Fix } from './fix';
import { isMoving } from './motion';

const RECENT_FIXES = 16;
const MAX_HELD_AT_REST = 90;
/** On the move, a fix is stored at least this often. Shorter steps would add their noise to the distance. */
const STEP_M = 25;
const STEP_MS = 20_000;
/** With no sign of movement, drift explains this much. */
const DRIFT_M = 30;
const USUAL_DRIFT_M = 12;
const SMALLEST_STEP_M = 1;
const TOLERANCES_M = [0.5, 1, 2, 3, 5, 8];
const TOLERANCE_WITHOUT_SPEED_M = 2.4;
const COARSE_TOLERANCE_M = 5;
/** How much of earlier steps' error a step makes up for. Cutting more could swallow a small circle. */
const MAX_CUT_M = 4;
const MAX_ADDED_M = 20;

export type KeptFix = Fix & { startsSegment: boolean };

/**
 * Chooses which fixes of one receiver to store, and changes none. It holds the last few back until it can tell
 * a turn from noise. The work for each fix does not grow with the track.
 */
export class FixFilter {
  private recent: Fix[] = [];
  private held: Fix[] = [];
  /** The last accurate fix that was stored. */
  private anchor: Fix | null = null;
  private last: Fix | null = null;
  private moving = false;
  /** Whether any of the held fixes was taken on the move. */
  private moved = false;
  /** The way since the anchor, by measured speed. */
  private travelledM = 0;
  private carriedM = 0;
  private startsSegment = true;

  /** A silence of over `gapMs` that ends somewhere else is a gap. `after` is the stored fix to carry on from. */
  constructor(
    private readonly gapMs: number,
    after?: Fix,
  ) {
    if (after) this.add(after);
  }

  /** While on the move: the last stored fix, and the course since then as far as it can be told yet. */
  get provisional(): Fix[] {
    return this.moved ? this.outline(COARSE_TOLERANCE_M / 2) : [];
  }

  /** Takes the next fix and returns those to store now. Repeats and late ones are dropped. */
  add(fix: Fix): KeptFix[] {
    const { last } = this;
    if (!isRealPosition(fix) || (last && fix.t <= last.t)) return [];
    this.last = fix;
    const isGap = last && fix.t - last.t > this.gapMs && haversineM(last, fix) > DRIFT_M;
    return [...(isGap ? this.endSegment() : []), ...this.choose(fix)];
  }

  /** Gives up what it holds, for when no further fix is coming soon. */
  flush(): KeptFix[] {
    if (this.moved) return this.releaseMove();
    const end = this.held.at(-1);
    const hasLeft = end && !end.speed && haversineM(this.anchor!, end) > USUAL_DRIFT_M;
    return hasLeft ? this.release(this.outline(USUAL_DRIFT_M)) : [];
  }

  /** For a pause, a lost link or the end. The next fix starts a new segment. */
  endSegment(): KeptFix[] {
    const kept = this.flush();
    [this.recent, this.held, this.anchor, this.startsSegment] = [[], [], null, true];
    return kept;
  }

  private choose(fix: Fix): KeptFix[] {
    if (!isAccurate(fix)) {
      const before = this.moved ? this.releaseMove() : [];
      this.held = [];
      return [...before, this.keep(fix)];
    }
    const previous = this.recent.at(-1);
    this.recent = [...this.recent.slice(1 - RECENT_FIXES), fix];
    if (!this.anchor || !previous) return [this.keep((this.anchor = fix))];

    this.held.push(fix);
    const awayM = haversineM(this.anchor, fix);
    this.moving = isMoving(this.recent, this.moving);
    if (this.moving) {
      if (!this.moved) this.startMove(fix);
      this.travelledM += ((fix.speed ?? 0) * (fix.t - previous.t)) / 1000;
      return awayM >= STEP_M || fix.t - this.held[0]!.t >= STEP_MS ? this.releaseMove() : [];
    }
    if (this.moved) return this.releaseMove();
    if (this.held.length > MAX_HELD_AT_REST) this.held.shift();
    return awayM > Math.max(DRIFT_M, fix.acc ?? 0) ? this.release(this.outline(COARSE_TOLERANCE_M)) : [];
  }

  /** What was held before the move showed is mostly drift, so only its rough course stays. */
  private startMove({ speed }: Fix) {
    const onTheMove = this.held.splice(speed ? -2 : -RECENT_FIXES);
    const toleranceM =
      haversineM(this.anchor!, onTheMove[0]!) > USUAL_DRIFT_M ? COARSE_TOLERANCE_M : USUAL_DRIFT_M;
    this.held = [...this.outline(toleranceM).slice(1, -1), ...onTheMove];
    this.moved = true;
  }

  /** Where speeds were measured, the outline whose length agrees with them tells turns from noise. */
  private releaseMove(): KeptFix[] {
    if (this.travelledM === 0) return this.release(this.outline(TOLERANCE_WITHOUT_SPEED_M));
    const missingM = (outline: Fix[]) => this.travelledM + this.carriedM - trackDistanceM([outline]);
    const outlines = TOLERANCES_M.map((toleranceM) => this.outline(toleranceM));
    const truest = minBy(outlines, (outline) => Math.abs(missingM(outline)))!;
    this.carriedM = clamp(missingM(truest), -MAX_CUT_M, MAX_ADDED_M);
    return this.release(truest);
  }

  private outline(toleranceM: number) {
    return simplifyLine([this.anchor!, ...this.held], toleranceM);
  }

  private release(outline: Fix[]): KeptFix[] {
    [this.held, this.moved, this.travelledM] = [[], false, 0];
    if (trackDistanceM([outline]) < SMALLEST_STEP_M) return [];
    this.anchor = outline.at(-1)!;
    return outline.slice(1).map((fix) => this.keep(fix));
  }

  private keep(fix: Fix): KeptFix {
    const { startsSegment } = this;
    this.startsSegment = false;
    return { ...fix, startsSegment };
  }
}

/** Kept fixes as segments, and whether the first carries on an earlier one: what `encodeChunks` takes. */
export function segmentsOfFixes(fixes: readonly KeptFix[]): [Fix[][], { continues: boolean }] {
  const segments: Fix[][] = [];
  for (const fix of fixes) {
    if (fix.startsSegment || segments.length === 0) segments.push([]);
    segments.at(-1)!.push(fix);
  }
  return [segments, { continues: !fixes[0]?.startsSegment }];
}
