import { Refusal } from '@bringsel/core';
import { DrizzleQueryError } from 'drizzle-orm';

export const databaseErrorOf = (error: unknown) =>
  error instanceof DrizzleQueryError ? (error.cause as Error & { code?: string }) : null;

export const isDeadlock = (error: unknown) => databaseErrorOf(error)?.code === '40P01';

/** PostgreSQL's classes 22 (data) and 23 (constraint) blame the input, so trying again cannot help. */
export function refusalForBadData(error: unknown): Refusal | null {
  const code = databaseErrorOf(error)?.code;
  if (code?.startsWith('22'))
    return new Refusal('invalid_input', 'A value cannot be stored.', { status: 400 });
  if (code?.startsWith('23'))
    return new Refusal('conflict', 'This clashes with another record.', { status: 409 });
  return null;
}
