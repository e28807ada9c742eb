/** Without it, Excel takes the file for a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';

/** Papa Parse's own pattern misses text of several lines. */
const STARTS_LIKE_FORMULA = /^[=+\-@\t\r]/;

/** CSV that opens by double click. Where the comma is the decimal sign, spreadsheets split at semicolons. */
export async function spreadsheetCsv(rows: (string | number)[][], decimalSign: string): Promise<string> {
  const { default: papa } = await import('papaparse');
  const cellOf = (value: string | number) =>
    typeof value === 'number' ? String(Number(value.toFixed(4))).replace('.', decimalSign) : value;
  const options = {
    delimiter: decimalSign === ',' ? ';' : ',',
    quotes: true,
    escapeFormulae: STARTS_LIKE_FORMULA,
  };
  return `${BYTE_ORDER_MARK}${papa.unparse(
    rows.map((row) => row.map(cellOf)),
    options,
  )}\r\n`;
}
