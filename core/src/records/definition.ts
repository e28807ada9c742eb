import type { z } from 'zod';
import type { Actor, Grant } from './grants';
import type { RecordOf, RecordType } from './registry';

type MaybePromise<Value> = Value | Promise<Value>;
export type FieldOf<Body> = keyof Body & string;

type Comparison<Value> = { in?: readonly Value[]; gt?: Value; gte?: Value; lt?: Value; lte?: Value };

/** A plain value means "equals". Lists take `{ has }`. */
export type Where<Body> = {
  [Name in keyof Body]?: [Body[Name]] extends [readonly (infer Item)[]]
    ? { has: Item }
    : Body[Name] | Comparison<NonNullable<Body[Name]>>;
};

/** How rules look at other records: SQLite answers on a device, PostgreSQL on the server. */
export interface RecordReader {
  get<Type extends RecordType>(type: Type, id: string | null): Promise<RecordOf<Type> | null>;
  find<Type extends RecordType>(type: Type, where: Where<RecordOf<Type>>): Promise<RecordOf<Type>[]>;
}

/** `before` is null for a new record, and `after` for a deleted one. */
export type Write<Body> = { actor: Actor; before: Body | null; after: Body | null };

export interface Reference {
  to: RecordType;
  /** What happens to this record when the one it points at is deleted. */
  onDelete: 'cascade' | 'unlink';
}

export interface RecordDefinition<Schema extends z.ZodType, Body = z.output<Schema>> {
  schema: Schema;
  /** Fields that hold an id or a list of ids. A writer may only add links to records that they can read. */
  references?: { [Name in FieldOf<Body>]?: Reference };
  /** Fields that the id is derived from, so that two devices making the same record make one. */
  identity?: FieldOf<Body>[];
  /** Further fields that nobody may change. */
  fixed?: FieldOf<Body>[];
  /** Indexes for the device's queries. */
  indexes?: FieldOf<Body>[][];
  /**
   * Who receives the record. The server asks again when a record that links here is written,
   * and when the readers of a record linked either way change.
   */
  readers(record: Body, records: RecordReader): MaybePromise<Grant[]>;
  /** A writer needs one of these for the stored version and one for the new version. */
  writers(record: Body, records: RecordReader): MaybePromise<Grant[]>;
  /** Further rules, run on the device and on the server. Throws a `Refusal`. */
  check?(write: Write<Body>, records: RecordReader): MaybePromise<void>;
  /** Carries over what must survive from the version that lost a conflict. */
  reconcile?(winner: Body, loser: Body): Body;
}
