import { html, type Markup, type MarkupPart } from '@bringsel/core';
import i18next from 'i18next';

/** Paper is always light, whatever the app's theme. */
export const pageFor = (title: string, body: Markup) =>
  html`<!doctype html>
    <html lang="${i18next.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: 16mm;
          }
          body {
            margin: 0;
            font:
              10pt/1.4 system-ui,
              sans-serif;
            color: #152126;
            print-color-adjust: exact;
          }
          h1 {
            margin: 0;
            font-size: 20pt;
          }
          h2 {
            margin: 18pt 0 4pt;
            font-size: 12pt;
            color: #127297;
            break-after: avoid;
          }
          p {
            margin: 2pt 0;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          thead,
          tbody {
            border-bottom: 0.5pt solid #7e8a90;
          }
          tbody,
          svg,
          img {
            break-inside: avoid;
          }
          th,
          td {
            padding: 4pt 8pt 4pt 0;
            text-align: left;
            vertical-align: top;
          }
          td:first-child {
            min-width: 66pt;
          }
          th,
          .muted {
            font-size: 8.5pt;
            color: #5c6970;
          }
          .written {
            white-space: pre-wrap;
            overflow-wrap: anywhere;
          }
          .remark {
            padding-top: 0;
          }
          .signature {
            display: inline-block;
            width: 42%;
            margin: 48pt 6% 0 0;
            border-top: 0.5pt solid;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        ${body}
      </body>
    </html>`.text;

/** A titled table, or nothing if it has no rows. A row's remark runs across the table under its cells. */
export const printedTable = (
  title: string,
  headings: string[],
  rows: MarkupPart[][],
  remarks: MarkupPart[] = [],
) =>
  rows.length > 0 &&
  html`<h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      ${rows.map(
        (cells, index) =>
          html`<tbody>
            <tr>
              ${cells.map((cell) => html`<td>${cell}</td>`)}
            </tr>
            ${
              remarks[index] &&
              html`<tr>
                <td></td>
                <td class="written muted remark" colspan="${cells.length - 1}">${remarks[index]}</td>
              </tr>`
            }
          </tbody>`,
      )}
    </table>`;
