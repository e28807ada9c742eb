import { fileURLToPath } from 'node:url';

// This file runs from src/ or, bundled, from dist/. Both lie one level below the package.
export const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_APP_FOLDER = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
