import { escape } from 'es-toolkit';

/** XML allows no control characters but tab and line breaks, not even escaped. */
const NOT_ALLOWED = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Makes text safe inside an HTML or XML element or a quoted attribute. */
export const escapeMarkup = (text: string) => escape(text.replace(NOT_ALLOWED, ''));

export class Markup {
  constructor(readonly text: string) {}

  toString() {
    return this.text;
  }
}

export type MarkupPart = Markup | string | number | null | undefined | false | readonly MarkupPart[];

function render(part: MarkupPart): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join('');
  return part || part === 0 ? escapeMarkup(String(part)) : '';
}

/** A template tag that escapes everything put into it, except other `html` templates. */
export const html = (pieces: TemplateStringsArray, ...parts: MarkupPart[]) =>
  new Markup(pieces.map((piece, index) => piece + render(parts[index])).join(''));
