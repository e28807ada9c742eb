import { hash, randomBytes } from 'node:crypto';

export const randomSecret = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** For random secrets and lookup keys. What people choose or type needs Argon2. */
export const digest = (text: string) => hash('sha256', text, 'base64url');
