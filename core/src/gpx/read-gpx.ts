/// <reference types="./saxen.d.ts" />
import { delay } from 'es-toolkit';
import { Parser } from 'saxen';
import { Refusal } from '../refusal';
import type { Gpx } from './gpx';
import { GpxCollector } from './gpx-collector';

const MAX_GPX_MEGABYTES = 20;
const MAX_DEPTH = 64;
const SLICE_LENGTH = 128 * 1024;
const WORK_BETWEEN_PAUSES_MS = 30;

const notGpx = () => new Refusal('gpx_not_gpx', 'This is not a GPX file in UTF-8.');
const cutOff = () => new Refusal('gpx_cut_off', 'The file is cut off before its end.');
const damaged = () => new Refusal('gpx_damaged', 'The XML in the file is damaged.');

export function assertGpxSize(bytes: number) {
  if (bytes <= MAX_GPX_MEGABYTES * 1024 * 1024) return;
  throw new Refusal('gpx_too_large', `The file is over ${MAX_GPX_MEGABYTES} MB.`, {
    details: { limit: MAX_GPX_MEGABYTES },
  });
}

export type ReadGpxOptions = { onProgress?(share: number): void; signal?: AbortSignal };

/** Reads GPX 1.0 and 1.1. It pauses now and then, so that the screen stays alive during a large file. */
export async function readGpx(
  xml: string | Uint8Array,
  { onProgress, signal }: ReadGpxOptions = {},
): Promise<Gpx> {
  if (xml.length === 0) throw new Refusal('gpx_empty', 'The file is empty.');
  assertGpxSize(xml.length);
  const collector = new GpxCollector();
  const parser = parserFor(collector);

  let pausedAt = Date.now();
  for (const { offset, text } of slicesOf(xml)) {
    if (Date.now() - pausedAt > WORK_BETWEEN_PAUSES_MS) {
      onProgress?.(offset / xml.length);
      await delay(0, { signal });
      pausedAt = Date.now();
    }
    parser.write(tightenPositions(text));
  }
  parser.end();

  const { tracks, waypoints, unreadablePoints } = collector;
  if (tracks.length > 0 || waypoints.length > 0) return { tracks, waypoints, unreadablePoints };
  throw unreadablePoints > 0
    ? new Refusal('gpx_no_positions', 'No point in the file has a valid latitude and longitude.')
    : new Refusal('gpx_no_points', 'The file holds no points.');
}

/** Each ends with a tag, so that no character or attribute is cut in half. */
function* slicesOf(xml: string | Uint8Array) {
  const isText = typeof xml === 'string';
  for (let offset = 0, end; offset < xml.length; offset = end) {
    const from = offset + SLICE_LENGTH;
    end = (isText ? xml.indexOf('>', from) : xml.indexOf('>'.charCodeAt(0), from)) + 1 || xml.length;
    yield {
      offset,
      text: isText ? xml.slice(offset, end) : new TextDecoder().decode(xml.subarray(offset, end)),
    };
  }
}

/** XML allows spaces around an attribute's equals sign, and saxen does not. */
const tightenPositions = (xml: string) =>
  xml.includes(' =') || xml.includes('= ') ? xml.replace(/(lat|lon) *= *(?=["'])/g, '$1=') : xml;

/** Checks that the document is whole and is GPX, and hands the root's descendants to the collector. */
function parserFor(collector: GpxCollector) {
  let prefix: string | undefined;
  let depth = 0;
  let text = '';
  let atEnd = false;
  const localName = (tag: string) => (prefix && tag.startsWith(prefix) ? tag.slice(prefix.length) : tag);

  const parser = new Parser()
    .on('openTag', (tag, attributes) => {
      if (depth === 0) prefix = /^([\w.-]+:|)gpx$/.exec(tag)?.[1];
      else collector.open(localName(tag), depth, attributes);
      if (prefix === undefined) throw notGpx();
      if (++depth > MAX_DEPTH) throw damaged();
      text = '';
    })
    .on('text', (markup) => (text += markup))
    .on('cdata', (literal) => (text += literal.replaceAll('&', '&amp;')))
    .on('closeTag', (tag) => {
      collector.close(localName(tag), --depth, text);
      text = '';
    })
    .on('error', () => {
      if (prefix === undefined) throw notGpx();
      throw atEnd ? cutOff() : damaged();
    });

  return {
    write: (slice: string) => parser.write(slice),
    end() {
      atEnd = true;
      parser.end();
      if (prefix === undefined) throw notGpx();
    },
  };
}
