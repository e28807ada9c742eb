import { z } from 'zod';
import { field } from './records/fields';

export const MAX_CHANGES_PER_SYNC = 200;
export const MAX_VERSIONS_HANDED_BACK = 500;
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;

const stampedSchema = z.looseObject({ id: field.id(), updatedAt: field.instant() });
export type Stamped = z.infer<typeof stampedSchema>;

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

const changeSchema = z.object({
  changeId: field.id(),
  type: z.string().max(60),
  op: z
    .enum(['put', 'delete', 'refresh'])
    .describe('`refresh` changes nothing. It asks what a deletion earlier in the queue did to this record.'),
  record: stampedSchema,
});
export type Change = z.infer<typeof changeSchema>;

export const syncRequestSchema = z.object({
  changes: z.array(changeSchema).max(MAX_CHANGES_PER_SYNC).default([]),
  cursors: z.record(field.id(), z.string().regex(/^\d{1,15}\.[\w-]{1,20}\.[\w-]{1,20}$/)).default({}),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const changeResultSchema = z.object({
  changeId: z.string(),
  refusal: refusalSchema.optional(),
  current: stampedSchema
    .nullable()
    .optional()
    .describe("The server's version, or null if you can see none. Absent when it is exactly what was sent."),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

const keySchema = z.object({ type: z.string(), id: z.string() });

const scopePageSchema = z.object({
  scope: z.string(),
  cursor: z.string(),
  restart: z.boolean().describe('The scope starts over, because your access changed.'),
  records: z.array(z.object({ type: z.string(), record: stampedSchema, seal: z.string() })),
  removed: z.array(keySchema.extend({ deletedAt: z.number().optional(), seal: z.string().optional() })),
});
export type ScopePage = z.infer<typeof scopePageSchema>;

export const syncReplySchema = z.object({
  now: z.number(),
  restored: z
    .boolean()
    .describe('A backup was restored. No change was applied, and every scope starts over.'),
  results: z.array(changeResultSchema),
  pages: z.array(scopePageSchema).describe('Only scopes with news.'),
  endedScopes: z.array(z.string()),
  remaining: z.number().describe('Feed entries still to pull.'),
});
export type SyncReply = z.infer<typeof syncReplySchema>;

const sealedVersionSchema = z.object({
  type: z.string().max(60),
  deleted: z.boolean(),
  record: stampedSchema.describe('As it was pulled. For a deletion, the id, and `deletedAt` as `updatedAt`.'),
  seal: z.string().max(60),
});
export type SealedVersion = z.infer<typeof sealedVersionSchema>;

export const handBackSchema = z.object({
  versions: z.array(sealedVersionSchema).max(MAX_VERSIONS_HANDED_BACK),
});
export const handBackReplySchema = z.object({
  notTaken: z.array(keySchema).describe('The seal does not fit, or the version cannot be stored yet.'),
});
