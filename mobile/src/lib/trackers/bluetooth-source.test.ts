import { afterEach, expect, test, vi } from 'vitest';
import { MORNING, receiverFixes, zigzag } from '../../../../core/test/receiver';
import { bytesOf, nmeaFor } from '../../../../dev/simulated-tracker/signals';
import { bluetoothSource } from './bluetooth-source';

afterEach(() => void vi.useRealTimers());

const WALK = receiverFixes(zigzag(10));

/** Each link is `'off'`, an error, or the text that arrives before it breaks. Returns what the sink was told. */
async function listenTo(links, now = MORNING) {
  vi.useFakeTimers();
  const listening = new AbortController();
  const told = [];
  const bluetooth = {
    state: async () => (links[0] === 'off' ? links.shift() : 'ready'),
    async listen(_, { onData }) {
      const link = links.shift();
      if (links.length === 0) listening.abort();
      if (link instanceof Error) throw link;
      onData('nmea', bytesOf(link));
    },
  };
  const sink = {
    fixes: async (fixes) => told.push(...fixes.map(({ t }) => Math.round((t - now) / 1_000))),
    gap: () => told.at(-1) !== 'gap' && told.push('gap'),
    warning: (warning) => warning?.startsWith('bluetooth') && told.push(warning),
  };
  const running = bluetoothSource(bluetooth, 'collar', () => now)(sink, listening.signal);
  await vi.runAllTimersAsync();
  await running;
  return told;
}

const sentences = (from, to) => WALK.slice(from, to).map(nmeaFor).join('');

test('it reconnects by itself, leaves the gap, and drops what the tracker repeats', async () => {
  const cutOff = sentences(0, 4).slice(0, -30);
  const told = await listenTo([cutOff, new Error('Out of range'), 'off', sentences(1, 3) + sentences(6, 8)]);
  expect(told).toEqual([0, 1, 2, 'gap', 'bluetoothOff', 6, 7, 'gap']);
});

test("a receiver whose date is years off goes by the phone's clock", async () => {
  expect(await listenTo([sentences(0, 3)], MORNING + 1024 * 7 * 86_400_000)).toEqual([-2, -1, 0, 'gap']);
});
