import type { Markup } from '@bringsel/core';
import { pageFor } from './page';
import { sendToPrinter } from './printer';

export { html, Markup } from '@bringsel/core';
export { printedTable } from './page';

/** Opens the system's print dialog, which can also save a PDF. */
export const printPage = (title: string, body: Markup) =>
  sendToPrinter({ title, html: pageFor(title, body) });
