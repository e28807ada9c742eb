import type { RecordType } from '@bringsel/core';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { userTable } from './users';

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    uploaderId: uuid().references(() => userTable.id, { onDelete: 'set null' }),
    /** False while a record names the photo and the file is still on its way. */
    stored: boolean().notNull(),
    recordType: text().$type<RecordType>(),
    recordId: uuid(),
    /** Set while no record shows the photo. */
    unusedSince: instant(),
  },
  (table) => [index().on(table.uploaderId)],
);
