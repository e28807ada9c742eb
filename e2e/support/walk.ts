import { haversineM } from '@bringsel/core';
import { button, expect, text } from './fixtures';

const geolocationOf = ({ lat, lon, acc = 5 }) => ({ latitude: lat, longitude: lon, accuracy: acc ?? 5 });

/** Options for `openApp`: a browser that may be located, and is at that position. */
export const locatedAt = (at) => ({ permissions: ['geolocation'], geolocation: geolocationOf(at) });

/** The route's corners, with positions at most `stepM` apart between them. */
export function stepsAlong(route, stepM = 15) {
  const steps = [route[0]];
  for (const to of route.slice(1)) {
    const from = steps.at(-1);
    const count = Math.ceil(haversineM(from, to) / stepM);
    for (let step = 1; step <= count; step++) {
      const between = (name) => from[name] + ((to[name] - from[name]) * step) / count;
      steps.push({ lat: between('lat'), lon: between('lon'), acc: to.acc });
    }
  }
  return steps;
}

/** Moves the browser along the route, as fast as the page takes the positions. The last 30 m may be stored only on Stop. */
export async function walk(page, route, stepM = undefined) {
  const seen = await page.evaluateHandle(() => {
    const last = {};
    last.watchId = navigator.geolocation.watchPosition(({ coords }) => (last.coords = coords));
    return last;
  });
  for (const at of stepsAlong(route, stepM)) {
    await page.context().setGeolocation(geolocationOf(at));
    await page.waitForFunction(
      ([{ coords }, { lat, lon }]) => coords?.latitude === lat && coords.longitude === lon,
      [seen, at],
      { polling: 10 },
    );
  }
  await seen.evaluate(({ watchId }) => navigator.geolocation.clearWatch(watchId));
}

/** On the Record screen. Resolves once the first position is in. */
export async function pressStart(page) {
  await button(page, 'Start').click();
  await expect(page.getByRole('group', { name: /^Accuracy: ±/ })).toBeVisible();
}

/** On the Record screen. Ends with the sheet open that asks where the track belongs; "Not now" closes it. */
export async function pressStop(page) {
  await button(page, 'Stop').click();
  await button(page, 'Stop and save').click();
  await expect(text(page, /^Tracks? saved$/)).toBeVisible();
}
