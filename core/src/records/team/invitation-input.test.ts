import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailSchema } from '../../accounts';
import {
  formatInvitationCode,
  INVITATION_ALPHABET,
  readAddressList,
  readInvitationCode,
} from './invitation-input';

test.each([
  ['commas and case', ' Anna@Example.org,ben@example.org, anna@example.org,'],
  ['a mail header', '"Weber, Anna" <anna@example.org>; ben.roth <ben@example.org>'],
  ["Outlook's quotes", "'anna@example.org'; 'ben@example.org'"],
  ['spreadsheet rows', '\ufeffDr. A. Weber\tanna@example.org\t01.02.1990\r\nBen Müller\tben@example.org\r\n'],
  ['a sentence with links', 'Ask mailto:anna@example.org\u00a0and (\u200bben@example.org).'],
])('reads addresses from %s', (_, pasted) => {
  expect(readAddressList(pasted)).toEqual({
    addresses: ['anna@example.org', 'ben@example.org'],
    mistyped: [],
  });
});

test('names what was meant as an address but is none', () => {
  expect(readAddressList("anna@example, ben.example.org\no'neil@example.org cara@@example.org")).toEqual({
    addresses: ["o'neil@example.org"],
    mistyped: ['anna@example', 'ben.example.org', 'cara@@example.org'],
  });
});

test('whatever is pasted around an address, it is found, and nothing invalid with it', () => {
  const noise = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      const { addresses } = readAddressList(`${before} anna@example.org\n${after}`);
      expect(addresses).toContain('anna@example.org');
      for (const address of addresses) expect(emailSchema.parse(address)).toBe(address);
    }),
    { seed: 5 },
  );
});

test('a code is read however it was typed or pasted', () => {
  const codes = fc.string({ unit: fc.constantFrom(...INVITATION_ALPHABET), minLength: 12, maxLength: 12 });
  fc.assert(
    fc.property(codes, (code) => {
      const mailed = formatInvitationCode(code);
      const spellings = [
        mailed,
        ` ${mailed.toLowerCase().replaceAll('-', ' – ')}\n`,
        mailed.replaceAll('0', 'O').replaceAll('1', 'l'),
        `<https://bringsel.example.org/invite/${mailed}?utm_source=mail>`,
      ];
      for (const typed of spellings) expect(readInvitationCode(typed)).toBe(code);
      for (const typed of [mailed.slice(1), `${mailed}A`, `Ä${mailed.slice(1)}`])
        expect(readInvitationCode(typed)).toBeNull();
    }),
    { seed: 5 },
  );
});
