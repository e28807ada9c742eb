import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Real files with independently computed answers. They carry other licences, so they live outside the repository. */
const folder =
  process.env.FIELD_DATA ?? fileURLToPath(new URL('../../../shared/field-data', import.meta.url));

export const hasFieldData = existsSync(folder);
if (!hasFieldData) console.warn('Field-data tests are skipped: set FIELD_DATA to the folder that holds it.');

export const fieldDataPath = (name) => `${folder}/${name}`;

export const fieldDataRows = (name) =>
  hasFieldData ? JSON.parse(readFileSync(fieldDataPath(name), 'utf8')) : [];
