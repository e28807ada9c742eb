import type { LatLon } from '../geo';
import { escapeMarkup } from '../markup';
import type { GpxContent, GpxPoint, GpxWaypoint } from './gpx';

const HEADER = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Bringsel" xmlns="http://www.topografix.com/GPX/1/1" xmlns:opentracks="http://opentracksapp.com/xmlschemas/v1" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">`;

/** XML's decimals have no exponent. */
const decimal = (value: number) => value.toFixed(9).replace(/\.?0+$/, '');

/** GPX's longitudes end just short of 180. */
const position = ({ lat, lon }: LatLon) => `lat="${decimal(lat)}" lon="${decimal(lon === 180 ? -180 : lon)}"`;

const textElement = (tag: string, text?: string | null) =>
  text ? `<${tag}>${escapeMarkup(text)}</${tag}>` : '';

const numberElement = (tag: string, value?: number | null) =>
  typeof value === 'number' ? `<${tag}>${decimal(value)}</${tag}>` : '';

const timeElement = (t?: number | null) =>
  typeof t === 'number' ? `<time>${new Date(t).toISOString().replace('.000', '')}</time>` : '';

function pointElement(tag: string, point: GpxPoint) {
  const accuracy = numberElement('opentracks:accuracy_horizontal', point.acc);
  const extensions = accuracy && `<extensions>${accuracy}</extensions>`;
  return `<${tag} ${position(point)}>${numberElement('ele', point.ele)}${timeElement(point.t)}${extensions}</${tag}>`;
}

function waypointElement({ name, t, symbol, type, ...at }: GpxWaypoint) {
  const labels = textElement('name', name) + textElement('sym', symbol) + textElement('type', type);
  return `<wpt ${position(at)}>${timeElement(t)}${labels}</wpt>`;
}

/** GPX 1.1. Accuracy goes into OpenTracks' extension, since GPX has no field for it. */
export function writeGpx({ tracks, waypoints, routes = [] }: GpxContent): string {
  const lines = [HEADER, ...waypoints.map(waypointElement)];
  for (const { name, points } of routes) {
    lines.push(`<rte>${textElement('name', name)}`);
    for (const point of points) lines.push(pointElement('rtept', point));
    lines.push('</rte>');
  }
  for (const { name, type, segments } of tracks) {
    lines.push(`<trk>${textElement('name', name)}${textElement('type', type)}`);
    for (const segment of segments) {
      lines.push('<trkseg>');
      for (const point of segment) lines.push(pointElement('trkpt', point));
      lines.push('</trkseg>');
    }
    lines.push('</trk>');
  }
  return `${lines.join('\n')}\n</gpx>\n`;
}
