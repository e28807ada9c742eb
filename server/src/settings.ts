import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { storeSettings } from './billing/settings';
import { mapSettings } from './maps/settings';
import { StartupProblem } from './startup';

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Set it to your PostgreSQL address, such as postgres://user:password@localhost:5432/bringsel')
    .regex(/^postgres(ql)?:\/\//, 'It must start with postgres://'),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Set it to your mail server, such as smtps://user:password@mail.example.org',
  }),
  MAIL_FROM: z.string().default('Bringsel <bringsel@localhost>'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATA_DIR: z.string().default('data'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
  ...mapSettings,
  ...storeSettings,
});

export type Settings = ReturnType<typeof parseSettings>;

export function parseSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new StartupProblem(
      parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'),
    );
  }
  const { PUBLIC_URL = `http://localhost:${parsed.data.PORT}`, DATA_DIR } = parsed.data;
  return { ...parsed.data, PUBLIC_URL: new URL(PUBLIC_URL).origin, DATA_DIR: resolve(DATA_DIR) };
}

/** The environment, filled up from `.env` in the working folder. */
export function loadEnvironment() {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}
