import { chunk } from 'es-toolkit';

// RFC 9285. These are the characters that a QR code packs most densely.
const ALPHABET = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ $%*+-./:';

export const toBase45 = (bytes: Uint8Array): string =>
  chunk([...bytes], 2)
    .flatMap((pair) => {
      const value = pair.reduce((sum, byte) => sum * 256 + byte);
      return [1, 45, 45 ** 2]
        .slice(0, pair.length + 1)
        .map((unit) => ALPHABET[Math.floor(value / unit) % 45]);
    })
    .join('');

/** Other characters give wrong bytes, which the caller's checksum finds. */
export const fromBase45 = (text: string) =>
  Uint8Array.from(
    chunk([...text], 3).flatMap((digits) => {
      const value = digits.reduceRight((sum, digit) => sum * 45 + ALPHABET.indexOf(digit), 0);
      return digits.length === 3 ? [value >> 8, value & 255] : [value];
    }),
  );
