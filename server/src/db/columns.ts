import { customType, uuid } from 'drizzle-orm/pg-core';

/** A `timestamptz` that the code sees as epoch milliseconds. */
export const instant = customType<{ data: number; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  toDriver: (milliseconds) => new Date(milliseconds).toISOString(),
  fromDriver: (text) => new Date(text).getTime(),
});

export const recordColumns = () => ({ id: uuid().primaryKey(), updatedAt: instant().notNull() });
