import { z } from 'zod';

/** Takes a bare host name or any link into the web app, and gives the server's origin. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1)
  .transform((typed) => (typed.includes('://') ? typed : `https://${typed}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'not_an_address' }))
  .transform((address) => new URL(address).origin);
