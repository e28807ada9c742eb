/** No bytes: expo-sqlite's web build returns corrupt blobs when a query has several rows. Store base64. */
export type SqlValue = string | number | null;

export interface Sql {
  run(statement: string, ...values: SqlValue[]): Promise<unknown>;
  all<Row>(query: string, ...values: SqlValue[]): Promise<Row[]>;
}

export interface SqlDriver extends Sql {
  /** Runs several statements, without values. */
  exec(script: string): Promise<unknown>;
  close(): Promise<unknown>;
}

export interface DatabaseFiles {
  open(name: string): Promise<SqlDriver>;
  remove(name: string): Promise<unknown>;
}
