import type { CoordinateReading } from './reading';

const TOKEN = /[+-]?\d+(?:\.\d+)?[°'"]?|\S/g;
const ANGLE =
  /^(?:([NSEWO]) )?([+-])?(\d{1,3}(?:\.\d+)?)(°)?(?: (\d{1,2}(?:\.\d+)?)'?(?: (\d{1,2}(?:\.\d+)?)"?)?)?(?: ([NSEWO]))?$/;
const SEPARATOR = /^[,;/]$/;
const DECIMAL_COMMA = /(^|[^\d.])(\d+),(\d+)(?![\d.])/g;
const MOST_TOKENS = 9;

const FORMAT_BY_PART_COUNT = ['DD', 'DDM', 'DMS'] as const;

type Angle = NonNullable<ReturnType<typeof readAngle>>;

/** "O" is the German letter for east. */
function readAngle(tokens: string[]) {
  const [, before, sign, degrees, degreeSign, minutes, seconds, after] = ANGLE.exec(tokens.join(' ')) ?? [];
  if (!degrees || (before && after)) return null;
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  if (parts.slice(0, -1).some((part) => part.includes('.'))) return null;
  if (parts.slice(1).some((part) => Number(part) >= 60)) return null;

  const letter = before ?? after;
  const negative = letter ? 'SW'.includes(letter) : sign === '-';
  if (sign && negative !== (sign === '-')) return null;
  const size = parts.reduce((sum, part, place) => sum + Number(part) / 60 ** place, 0);
  return {
    value: negative && size > 0 ? -size : size,
    axis: letter && ('NS'.includes(letter) ? 'lat' : 'lon'),
    partCount: parts.length,
    hasDegreeSign: degreeSign !== undefined,
  };
}

/** With no separator, the halves must be written alike. Otherwise "N 49 29.227" would pass for a whole position. */
function lookAlike(first: Angle, second: Angle) {
  if (first.axis || second.axis) return Boolean(first.axis && second.axis);
  if (first.hasDegreeSign || second.hasDegreeSign) return first.hasDegreeSign && second.hasDegreeSign;
  return first.partCount === second.partCount;
}

function readSplitAt(tokens: string[], index: number): CoordinateReading | null {
  const separated = SEPARATOR.test(tokens[index]!);
  const first = readAngle(tokens.slice(0, index));
  const second = readAngle(tokens.slice(separated ? index + 1 : index));
  if (!first || !second || !(separated || lookAlike(first, second))) return null;
  if (first.axis && first.axis === second.axis) return null;

  const [lat, lon] = first.axis === 'lon' || second.axis === 'lat' ? [second, first] : [first, second];
  if (Math.abs(lat.value) > 90 || Math.abs(lon.value) > 180) return null;
  const format = FORMAT_BY_PART_COUNT[Math.max(lat.partCount, lon.partCount) - 1]!;
  return { at: { lat: lat.value, lon: lon.value }, format };
}

/** Tries every place where the second angle could start, and refuses text that works in more than one way. */
function readPair(text: string): CoordinateReading | null {
  const tokens = text.match(TOKEN) ?? [];
  if (tokens.length > MOST_TOKENS) return null;
  const readings = tokens.flatMap((_, index) => readSplitAt(tokens, index) ?? []);
  return readings.length === 1 ? readings[0]! : null;
}

export function readDegrees(text: string): CoordinateReading | null {
  const tight = text.replace(/ (?=[°'"])/g, '');
  // Beside hemisphere letters a dash is no minus: "49-29-13.6N".
  const plain = /[NS]/.test(tight) ? tight.replace(/(\d)-(?=\d)/g, '$1 ') : tight;
  return readPair(plain.replace(DECIMAL_COMMA, '$1$2.$3')) ?? readPair(plain);
}
