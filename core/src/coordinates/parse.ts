import type { LatLon } from '../geo';
import { readDegrees } from './read-degrees';
import { readMgrs, readUtm } from './read-grid';
import type { CoordinateReading } from './reading';

export type { CoordinateReading };

export const MAX_COORDINATE_LENGTH = 1_000;

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** Where links from messengers and map sites keep a position. A link's pin comes before its view. */
const LINK_POSITIONS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|ll|coordinate|destination)=${NUMBER}(?:,|%2C)(?:\\+|%20)?${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `/@${NUMBER},${NUMBER}`,
  `^geo:(?!0,0\\?q=) ?${NUMBER}, ?${NUMBER}`,
].map((pattern) => new RegExp(`${pattern}(?![\\d.])`, 'i'));

function positionInLink(link: string): string {
  const [, lat, lon] = LINK_POSITIONS.map((pattern) => pattern.exec(link)).find(Boolean) ?? [];
  return lat && lon ? `${lat}; ${lon}` : '';
}

const LATITUDE = 'LAT(?:ITUDE)?|BREITE(?:NGRAD)?';
const LONGITUDE = 'LON(?:G|GITUDE)?|LNG|LÄNGE(?:NGRAD)?';
const labelled = (first: string, second: string) =>
  new RegExp(`^(?:${first})\\b\\.?(.+?)[,;/ ]+(?:${second})\\b\\.?(.+)$`);
const LATITUDE_FIRST = labelled(LATITUDE, LONGITUDE);
const LONGITUDE_FIRST = labelled(LONGITUDE, LATITUDE);

/** Undoes what keyboards, word processors and labels do to a coordinate. */
const tidy = (text: string) =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—‐‑]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(?:±|\+\/-) ?[\d.,]+ ?(?:M|FT)\b/, '')
    .replace(/\b(?:UTM(?:-?REF)?|MGRS|USNG|UPS|ZONE|WGS ?84|GPS)\b|[()[\]:=]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^ |[ .,;]+$/g, '')
    .replace(LATITUDE_FIRST, '$1;$2')
    .replace(LONGITUDE_FIRST, '$2;$1');

/** Such as "Meeting point:" in a message. */
const CAPTION = /^[^\d:]+:/;
/** A caption that names an axis or a hemisphere changes what the numbers mean, and cannot be skipped. */
const TELLING_CAPTION = /LON|LNG|LÄNGE|LAENGE|EAST|OST|WEST|SOUTH|SÜD|SUED|\b(?:[A-Z]|XY)\b/i;

const LINK = /\b(?:geo:.+|https?:\S+)/gi;

const readPlain = (text: string) => readUtm(text) ?? readMgrs(text) ?? readDegrees(text);

/** Reads a position in any of the five formats, and says which one it was. */
export function readCoordinate(text: string): CoordinateReading | null {
  if (text.length > MAX_COORDINATE_LENGTH) return null;
  const links = text.match(LINK);
  if (links) return links.length > 1 ? null : readPlain(positionInLink(links[0].replace(/[.\s]+$/, '')));
  const withoutCaption = text.replace(CAPTION, (caption) => (TELLING_CAPTION.test(caption) ? caption : ''));
  return readPlain(tidy(text)) ?? readPlain(tidy(withoutCaption));
}

export const parseCoordinate = (text: string): LatLon | null => readCoordinate(text)?.at ?? null;
