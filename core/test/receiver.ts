import { localPlane } from '../src/geo';

export const PLANE = localPlane({ lat: 49.487, lon: 8.466 });
export const MORNING = Date.UTC(2026, 4, 16, 8);

export function seededRandom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  const uniform = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed);
    return (((mixed ^ (mixed >>> 14)) >>> 0) + 0.5) / 2 ** 32;
  };
  return { uniform, normal: () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform()) };
}

/** Ways for one axis to drift by `driftM`. Each returns a function that gives the next second's error. */
export const DRIFTS = {
  /** A raw receiver: a random walk that is pulled back within about a minute. */
  wandering(random, driftM, memoryS = 60) {
    const keeps = Math.exp(-1 / memoryS);
    let error = random.normal() * driftM;
    return () => (error = keeps * error + Math.sqrt(1 - keeps ** 2) * driftM * random.normal());
  },
  /** A phone that smooths its fixes: slow swings with a little jitter. */
  swaying(random, driftM) {
    const waves = [90, 240].map((periodS) => ({ periodS, phase: random.uniform() }));
    let second = 0;
    const swing = ({ periodS, phase }) => driftM * Math.sin(2 * Math.PI * (second / periodS + phase));
    return () => (second++, swing(waves[0]) + swing(waves[1]) + 0.1 * random.normal());
  },
};

/** The fixes of a receiver that passes through `spots`, given as `[eastM, northM]`, one a second. */
export function receiverFixes(
  spots,
  { seed = 1, driftM = 4, drift = DRIFTS.wandering, hasSpeed = true, from = MORNING } = {},
) {
  const random = seededRandom(seed);
  const [east, north, up] = [Math.SQRT1_2, Math.SQRT1_2, 2].map((share) => drift(random, share * driftM));
  return spots.map(([x, y], second) => {
    const [lastX, lastY] = spots[Math.max(0, second - 1)];
    return {
      ...PLANE.toLatLon(x + east(), y + north()),
      ele: 110 + up(),
      t: from + second * 1000 + Math.round(20 * random.uniform()),
      acc: 4 + 2 * random.uniform(),
      speed: hasSpeed ? Math.abs(Math.hypot(x - lastX, y - lastY) + 0.15 * random.normal()) : null,
    };
  });
}

export const standing = (seconds, spot = [0, 0]) => Array.from({ length: seconds + 1 }, () => spot);

/** Legs of 50 m, with turns of 90 and 135 degrees between them. */
export function zigzag(lengthM, speed = 1.25) {
  const headings = [0, 90, -45, 45, 135, 0, -90, 45].map((degrees) => (degrees * Math.PI) / 180);
  const spots = [[0, 0]];
  for (let step = 0; step < Math.round(lengthM / speed); step++) {
    const heading = headings[Math.floor((step * speed) / 50) % headings.length];
    spots.push([spots[step][0] + speed * Math.sin(heading), spots[step][1] + speed * Math.cos(heading)]);
  }
  return spots;
}

export const circling = (radiusM, laps, speed = 2) =>
  Array.from({ length: Math.round((2 * Math.PI * radiusM * laps) / speed) + 1 }, (_, second) => {
    const angle = (second * speed) / radiusM;
    return [radiusM * Math.sin(angle), radiusM * (1 - Math.cos(angle))];
  });
