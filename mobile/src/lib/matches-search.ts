import { deburr } from 'es-toolkit';

const plain = (text: string) => deburr(text).trim().toLowerCase();

/** Ignores case, accents and stray spaces. */
export const matchesSearch = (text: string, typed: string) => plain(text).includes(plain(typed));
