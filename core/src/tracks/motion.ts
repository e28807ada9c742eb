import { meanBy } from 'es-toolkit';
import { localPlane } from '../geo';
import type { Fix } from './fix';

const SPEED_SAMPLES = 3;
const MOVING_SPEED = 0.4;
/** Positions alone must show more than a measured speed, since drift moves them too. */
const EVIDENT_SPEED = 0.8;
/** How much each step must follow on from the one before. Noise scores about 0, a straight walk 1. */
const STEADY = 0.6;
/** A walk that has shown needs less proof. Each false halt would cut its line at a noisy fix. */
const TO_KEEP_MOVING = 0.7;
const FEW_STEPS = 8;
const STEADY_OVER_FEW = 0.95;

function movesSteadily(recent: readonly Fix[], proof: number): boolean {
  const plane = localPlane(recent[0]!);
  const steps = recent.slice(1).map((fix, index) => {
    const before = recent[index]!;
    const seconds = (fix.t - before.t) / 1000;
    return { x: (plane.x(fix) - plane.x(before)) / seconds, y: (plane.y(fix) - plane.y(before)) / seconds };
  });
  if (steps.length < 2) return false;
  const onward = meanBy(
    [...steps.slice(1).entries()],
    ([index, { x, y }]) => x * steps[index]!.x + y * steps[index]!.y,
  );
  const total = meanBy(steps, ({ x, y }) => x * x + y * y);
  return (
    onward >= (EVIDENT_SPEED * proof) ** 2 &&
    onward / total >= (steps.length < FEW_STEPS ? STEADY_OVER_FEW : STEADY * proof)
  );
}

/** Whether the last of these fixes was taken on the move. Android reports an unknown speed as 0, so 0 proves nothing. */
export function isMoving(recent: readonly Fix[], wasMoving: boolean): boolean {
  const latest = recent.slice(-SPEED_SAMPLES);
  if (!latest.some(({ speed }) => speed)) return movesSteadily(recent, wasMoving ? TO_KEEP_MOVING : 1);
  return meanBy(latest, ({ speed }) => speed ?? 0) >= MOVING_SPEED;
}
