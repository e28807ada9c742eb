import i18next from 'i18next';
import { html, printedTable, printPage } from '../../lib/print';
import type { Logbook } from './logbook';

export const printLogbook = ({ title, lines, tables }: Logbook) =>
  printPage(
    title,
    html`${lines.map((line) => html`<p>${line}</p>`)}
    ${tables.map(({ title: caption, headings, rows }) =>
      printedTable(
        caption,
        headings,
        rows.map(({ cells }) => cells),
        rows.map(({ remarks }) => remarks?.join('\n')),
      ),
    )}
    ${(['handlerSignature', 'trainerSignature'] as const).map(
      (name) => html`<p class="signature muted">${i18next.t(`logbook.${name}`)}</p>`,
    )}`,
  );
