import { isRealPosition, type Fix } from '../tracks/fix';
import { readNmeaSentence, type NmeaSentence } from './nmea-sentence';

const DAY_MS = 86_400_000;
/** The standard allows 82 characters, and precise receivers take a few more. */
const LONGEST_SENTENCE = 160;

type Epoch = { said: NmeaSentence; kinds: Set<string>; closed: boolean };

/** Turns a stream of NMEA 0183, split anywhere, into fixes. Sentences with the same time make one fix. */
export class NmeaReader {
  private line: string | null = null;
  private epoch: Epoch | null = null;
  private usualKinds = ['RMC', 'GGA'];
  private lastTime: number | null = null;

  /** `now` dates the fixes of a receiver that sends no date. */
  read(bytes: Uint8Array, now: number): Fix[] {
    const fixes: Fix[] = [];
    for (const byte of bytes) {
      const letter = String.fromCharCode(byte);
      if (letter === '$') this.line = '';
      else if (this.line !== null)
        this.line = this.line.length < LONGEST_SENTENCE ? this.line + letter : null;
      if (this.line?.at(-3) !== '*') continue;
      const sentence = readNmeaSentence(this.line);
      this.line = null;
      if (sentence) fixes.push(...this.take(sentence, now));
    }
    return fixes;
  }

  /** A fix is complete once it has the sentences that the last one had, or at the latest when the next begins. */
  private take(sentence: NmeaSentence, now: number): Fix[] {
    const fixes = [];
    if (this.epoch && this.epoch.said.time !== sentence.time) {
      fixes.push(...this.close(this.epoch, now));
      this.usualKinds = [...this.epoch.kinds];
      this.epoch = null;
    }
    const epoch = (this.epoch ??= { said: sentence, kinds: new Set(), closed: false });
    epoch.said = { ...epoch.said, ...sentence };
    epoch.kinds.add(sentence.kind);
    if (sentence.at === null) epoch.closed = true;
    if (epoch.said.at && this.usualKinds.every((kind) => epoch.kinds.has(kind)))
      fixes.push(...this.close(epoch, now));
    return fixes;
  }

  private close(epoch: Epoch, now: number): Fix[] {
    const { at, time, day, ele = null, speed = null, measuredAcc, estimatedAcc } = epoch.said;
    if (epoch.closed || !at || !isRealPosition(at)) return [];
    epoch.closed = true;
    const nearestDay = Math.round(((this.lastTime ?? now) - time) / DAY_MS) * DAY_MS;
    this.lastTime = (day ?? nearestDay) + time;
    return [{ ...at, t: this.lastTime, ele, speed, acc: measuredAcc || estimatedAcc || null }];
  }
}
