import { FixGate, NmeaReader, readLocationAndSpeed } from '@bringsel/core';
import { compact, delay } from 'es-toolkit';
import type { PositionSink, PositionSource, SourceWarning } from '../recording/position-source';
import { backoffMs } from '../sync/backoff';
import type { Bluetooth, BluetoothState, LinkListener } from './bluetooth';

const LONGEST_WAIT_MS = 5_000;
const LONGEST_LEAP_MS = 120_000;
/** Some receivers date their fixes twenty years back, or ignore leap seconds. The time of arrival is then truer. */
const LATEST_ARRIVAL_MS = 10_000;

const WARNINGS: Record<BluetoothState, SourceWarning> = {
  ready: 'reconnecting',
  off: 'bluetoothOff',
  unsupported: 'bluetoothOff',
  denied: 'bluetoothDenied',
};

function listenerFor(
  sink: PositionSink,
  gate: FixGate,
  now: () => number,
  onHeard: () => void,
): LinkListener {
  const nmea = new NmeaReader();
  return {
    onBattery: sink.battery,
    onData(protocol, bytes) {
      onHeard();
      const at = now();
      const read = protocol === 'nmea' ? nmea.read(bytes, at) : compact([readLocationAndSpeed(bytes, at)]);
      const fixes = read.flatMap((fix) => gate.admit(fix));
      if (fixes.length === 0) return;
      const ageMs = at - fixes.at(-1)!.t;
      const shiftMs = Math.abs(ageMs) > LATEST_ARRIVAL_MS ? ageMs : 0;
      void sink.fixes(fixes.map((fix) => ({ ...fix, t: fix.t + shiftMs })));
    },
  };
}

/** Reconnects for as long as it runs, and leaves each lost stretch as a gap. */
export const bluetoothSource =
  (bluetooth: Bluetooth, deviceId: string, now: () => number): PositionSource =>
  async (sink, signal) => {
    const gate = new FixGate(LONGEST_LEAP_MS);
    for (let failures = 1; !signal.aborted; failures++) {
      const state = await bluetooth.state();
      sink.warning(WARNINGS[state]);
      if (state === 'ready') {
        const listener = listenerFor(sink, gate, now, () => {
          if (failures > 0) sink.warning(null);
          failures = 0;
        });
        // Out of range is the usual failure, and every failure has the same cure.
        await bluetooth.listen(deviceId, listener, signal).catch(() => {});
        sink.gap();
        sink.warning('reconnecting');
      }
      await delay(backoffMs(failures, LONGEST_WAIT_MS));
    }
  };
