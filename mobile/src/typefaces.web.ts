import type * as Native from './typefaces';

/** The page links Inter as WOFF2, a file per script, at a tenth of the size. */
export const fontFiles: typeof Native.fontFiles = {};

const fontFamily = 'Inter, system-ui, sans-serif';

export const typefaces: typeof Native.typefaces = {
  400: { fontFamily, fontWeight: '400' },
  500: { fontFamily, fontWeight: '500' },
  600: { fontFamily, fontWeight: '600' },
};
