import { meanBy } from 'es-toolkit';
import { localPlane } from '../geo';
import type { Fix } from './fix';

const SPEED_SAMPLES = 3;
const MOVING_SPEED = 0.4;
/** Positions alone must show more than a measured speed, since drift moves them too. */
const EVIDENT_SPEED = 0.8;
/** How much each step must follow on from the one before. Noise scores about 0, a straight walk 1. */
const STEADY = 0.6;
const FEW_STEPS = 8;
const STEADY_OVER_FEW = 0.95;

function movesSteadily(recent: readonly Fix[]): boolean {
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
    onward >= EVIDENT_SPEED ** 2 && onward / total >= (steps.length < FEW_STEPS ? STEADY_OVER_FEW : STEADY)
  );
}

/** Whether the last of these fixes was taken on the move. Android reports an unknown speed as 0, so 0 proves nothing. */
export function isMoving(recent: readonly Fix[]): boolean {
  const latest = recent.slice(-SPEED_SAMPLES);
  if (!latest.some(({ speed }) => speed)) return movesSteadily(recent);
  return meanBy(latest, ({ speed }) => speed ?? 0) >= MOVING_SPEED;
}
