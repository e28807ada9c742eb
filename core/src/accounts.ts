import { z } from 'zod';
import { field } from './records/fields';

export const CODE_DIGITS = 6;
export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = z.string().trim().toLowerCase().min(1).max(254).pipe(z.email());
export const passwordSchema = z.string().min(1).max(200);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(200);

/** Mail apps and people put spaces or hyphens between the digits. */
export const codeSchema = z
  .string()
  .max(40)
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .min(1);

const deviceName = field.text(120).optional();

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: field.name(),
  deviceName,
});
export const signInSchema = z.object({ email: emailSchema, password: passwordSchema, deviceName });
export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerifySchema = z.object({
  email: emailSchema,
  code: codeSchema,
  newPassword: newPasswordSchema.optional().describe('Replaces a forgotten password.'),
  password: passwordSchema.optional().describe('Keeps an account whose address was never confirmed.'),
  ifUnconfirmed: z
    .enum(['ask', 'startFresh'])
    .optional()
    .describe('With `ask`, such an account answers 409 instead of giving way to a fresh one.'),
  deviceName,
});

export const accountSchema = z.object({
  id: field.id(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  displayName: z.string(),
});
export const signedInSchema = z.object({ token: z.string(), user: accountSchema });

export type Account = z.infer<typeof accountSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type SignUpRequest = z.infer<typeof signUpSchema>;
export type SignInRequest = z.infer<typeof signInSchema>;
export type CodeVerifyRequest = z.infer<typeof codeVerifySchema>;
