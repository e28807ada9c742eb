import { partition, uniq } from 'es-toolkit';
import { emailSchema } from '../../accounts';

/** Crockford's base 32, which has no letters that look like digits. */
export const INVITATION_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITATION_CODE_LENGTH = 12;

const WHOLE_CODE = new RegExp(`^[${INVITATION_ALPHABET}]{${INVITATION_CODE_LENGTH}}$`);

export const formatInvitationCode = (code: string) => code.replace(/(.{4})(?=.)/g, '$1-');

/** Takes the mailed link, or the code however it was typed. */
export function readInvitationCode(typed: string): string | null {
  const code = (typed.match(/\/invite\/([\da-z-]+)/i)?.[1] ?? typed)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return WHOLE_CODE.test(code) ? code : null;
}

const WORD_BREAK = /[\s\u200b-\u200f,;:<>()[\]"]+/;
const LOOKS_LIKE_HOST = /[a-z\d]{2}\.[a-z]{2}/;

const unquoted = (word: string) => word.replace(/^'/, '').replace(/['.]{1,2}$/, '');

/** Finds the addresses in a list pasted from a mail or a spreadsheet. Names beside them are passed over. */
export function readAddressList(pasted: string): { addresses: string[]; mistyped: string[] } {
  const candidates = pasted.split(/[\n;]/).flatMap((entry) => {
    // In `anna.weber <anna@example.org>`, the first word is a name.
    const hasNames = entry.includes('<');
    return entry
      .split(WORD_BREAK)
      .map(unquoted)
      .filter((word) => word.includes('@') || (!hasNames && LOOKS_LIKE_HOST.test(word)));
  });
  const [addresses, mistyped] = partition(
    uniq(candidates.map((word) => word.toLowerCase())),
    (word) => emailSchema.safeParse(word).success,
  );
  return { addresses, mistyped };
}
