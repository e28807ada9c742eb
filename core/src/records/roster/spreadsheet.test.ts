import papa from 'papaparse';
import { expect, test } from 'vitest';
import { spreadsheetCsv } from './spreadsheet';

test('it marks itself as UTF-8 and follows the decimal sign of the region', async () => {
  const rows = [['Elif Şahin', 4 / 3]];
  expect(await spreadsheetCsv(rows, '.')).toBe('\ufeff"Elif Şahin","1.3333"\r\n');
  expect(await spreadsheetCsv(rows, ',')).toBe('\ufeff"Elif Şahin";"1,3333"\r\n');
});

test.each(['=1+1', '+49 171', '-2+3', '@SUM(A1)', '\t=1', '=SUM(A1)\nand a second line'])(
  '%j stays text',
  async (text) => {
    expect(await spreadsheetCsv([[text]], '.')).toBe(`\ufeff"'${text}"\r\n`);
  },
);

test('quotes, separators and line breaks stay inside their cell', async () => {
  const row = ['She said "find"', 'a,b;=c', 'two\nlines'];
  expect(papa.parse(await spreadsheetCsv([row], '.'), { delimiter: ',', skipEmptyLines: true }).data).toEqual(
    [row],
  );
});
