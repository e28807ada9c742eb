/** "1,500" is 1.5 to some and 1500 to others, so we do not guess. */
const MAY_BE_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a number as people type it, with a decimal comma or point. Null for nothing, NaN for anything else. */
export function parseNumber(text: string): number | null {
  const plain = text.normalize('NFKC').trim().replace(/[−–]/, '-');
  if (plain === '') return null;
  if (MAY_BE_THOUSANDS.test(plain) || !/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain)) return NaN;
  return Number(plain.replace(',', '.'));
}
