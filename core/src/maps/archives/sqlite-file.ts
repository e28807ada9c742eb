// Reads whole tables straight from an SQLite file (https://sqlite.org/fileformat2.html). The browser's SQLite
// opens a picked file only by loading all of it into memory, and an MBTiles file can be larger than that.
import { strFromU8 } from 'fflate';
import { damagedMap, viewOf, type ByteSource } from './bytes';

export const SQLITE_MARK = 'SQLite format 3\0';
const FILE_HEADER_BYTES = 100;
const BLOCK_BYTES = 256 * 1024;
const CACHED_BLOCKS = 16;
const MAX_ROW_BYTES = 32 * 1024 * 1024;
const MAX_TREE_DEPTH = 20;
const PAGE = { indexBranch: 2, tableBranch: 5, indexLeaf: 10, tableLeaf: 13 };
const INTEGER_BYTES = [0, 1, 2, 3, 4, 6, 8];

type Value = number | string | Uint8Array | null;
export type SqliteRow = Record<string, Value>;
export type SqliteTable = { name: string; columns: string[]; rootPage: number; rowIdColumn?: string };
type Cursor = { bytes: Uint8Array; at: number };

function readVarint(cursor: Cursor) {
  let value = 0;
  for (let count = 0; count < 8; count++) {
    const byte = cursor.bytes[cursor.at++]!;
    value = value * 128 + (byte & 127);
    if (byte < 128) return value;
  }
  return value * 256 + cursor.bytes[cursor.at++]!;
}

function readValue(cursor: Cursor, type: number): Value {
  if (type === 0) return null;
  if (type === 8 || type === 9) return type - 8;
  const length = type >= 12 ? Math.floor((type - 12) / 2) : (INTEGER_BYTES[type] ?? 8);
  const bytes = cursor.bytes.subarray(cursor.at, (cursor.at += length));
  if (bytes.length !== length) throw damagedMap();
  if (type >= 12) return type % 2 === 0 ? bytes : strFromU8(bytes);
  if (type === 7) return viewOf(bytes).getFloat64(0);
  return bytes.reduce((value, byte) => value * 256 + byte, bytes[0]! < 128 ? 0 : -1);
}

function readRow(bytes: Uint8Array, columns: string[]): SqliteRow {
  const types = { bytes, at: 0 };
  const headerEnd = readVarint(types);
  const values = { bytes, at: headerEnd };
  const row: SqliteRow = {};
  for (const column of columns)
    row[column] = types.at < headerEnd ? readValue(values, readVarint(types)) : null;
  return row;
}

/** Columns in the order in which a row stores them. */
function describeTable(name: string, rootPage: number, createSql: string): SqliteTable {
  const sql = createSql.toLowerCase().replace(/--.*|["'`[\]]/g, '');
  const firstWords = (list: string) => list.split(',').map((part) => part.trim().split(/\s/)[0]!);
  const body = sql.slice(sql.indexOf('(') + 1, sql.lastIndexOf(')')).replace(/\([^()]*\)/g, ' ');
  const columns = firstWords(body).filter(
    (word) => !/^(primary|unique|check|foreign|constraint)$/.test(word),
  );
  const keyDefinition = body.split(',').find((part) => /primary\s+key/.test(part)) ?? '';
  const key = firstWords(sql.match(/primary\s+key\s*\(([^()]*)\)/)?.[1] ?? keyDefinition);
  if (/without\s+rowid/.test(sql)) return { name, rootPage, columns: [...new Set([...key, ...columns])] };
  return { name, rootPage, columns, rowIdColumn: key.length === 1 ? key[0] : undefined };
}

export async function openSqliteFile({ read, size }: ByteSource) {
  const header = viewOf(await read(0, FILE_HEADER_BYTES));
  const pageSize = header.getUint16(16) === 1 ? 65_536 : header.getUint16(16);
  const usable = pageSize - header.getUint8(20);
  if (pageSize < 512 || BLOCK_BYTES % pageSize !== 0 || size % pageSize !== 0) throw damagedMap();
  const blocks = new Map<number, Uint8Array>();
  let longRow = new Uint8Array();

  /** Valid until the next page is read. */
  async function readPage(number: number) {
    const offset = (number - 1) * pageSize;
    if (offset < 0 || offset >= size) throw damagedMap();
    const start = offset - (offset % BLOCK_BYTES);
    if (!blocks.has(start)) {
      const [oldest, spare] = blocks.size === CACHED_BLOCKS ? blocks.entries().next().value! : [];
      if (oldest !== undefined) blocks.delete(oldest);
      blocks.set(start, await read(start, BLOCK_BYTES, spare));
    }
    return blocks.get(start)!.subarray(offset - start, offset - start + usable);
  }

  /** A long row keeps its beginning in the cell and the rest in a chain of pages. */
  async function readPayload({ bytes, at }: Cursor, length: number, inIndex: boolean) {
    const most = inIndex ? Math.floor(((usable - 12) * 64) / 255) - 23 : usable - 35;
    if (length <= most) return bytes.subarray(at, at + length);
    if (!(length <= MAX_ROW_BYTES)) throw damagedMap();
    const least = Math.floor(((usable - 12) * 32) / 255) - 23;
    const even = least + ((length - least) % (usable - 4));
    const local = even <= most ? even : least;
    if (longRow.length < length) longRow = new Uint8Array(length);
    const payload = longRow.subarray(0, length);
    payload.set(bytes.subarray(at, at + local));
    let next = viewOf(bytes).getUint32(at + local);
    for (let filled = local; filled < length; filled += usable - 4) {
      const page = await readPage(next);
      payload.set(page.subarray(4, 4 + length - filled), filled);
      next = viewOf(page).getUint32(0);
    }
    return payload;
  }

  /** A row's blobs are valid until `visit` has finished with it. */
  async function eachRow(
    { rootPage, columns, rowIdColumn }: SqliteTable,
    visit: (row: SqliteRow) => unknown,
  ) {
    const seen = new Set<number>();
    const pageAtDepth: Uint8Array[] = [];
    async function walk(number: number, depth: number) {
      if (seen.has(number) || depth > MAX_TREE_DEPTH) throw damagedMap();
      seen.add(number);
      const bytes = (pageAtDepth[depth] ??= new Uint8Array(usable));
      bytes.set(await readPage(number));
      const view = viewOf(bytes);
      const start = number === 1 ? FILE_HEADER_BYTES : 0;
      const kind = view.getUint8(start);
      if (!Object.values(PAGE).includes(kind)) throw damagedMap();
      const isBranch = kind === PAGE.indexBranch || kind === PAGE.tableBranch;
      for (let cell = 0; cell < view.getUint16(start + 3); cell++) {
        const at = view.getUint16(start + (isBranch ? 12 : 8) + 2 * cell);
        if (isBranch) await walk(view.getUint32(at), depth + 1);
        if (kind === PAGE.tableBranch) continue;
        const cursor = { bytes, at: isBranch ? at + 4 : at };
        const length = readVarint(cursor);
        const rowId = kind === PAGE.tableLeaf ? readVarint(cursor) : null;
        const row = readRow(await readPayload(cursor, length, rowId === null), columns);
        if (rowIdColumn) row[rowIdColumn] ??= rowId;
        await visit(row);
      }
      if (isBranch) await walk(view.getUint32(start + 8), depth + 1);
    }
    await walk(rootPage, 0);
  }

  const tables: SqliteTable[] = [];
  const schema = { name: 'sqlite_schema', rootPage: 1, columns: ['type', 'name', 'owner', 'page', 'sql'] };
  await eachRow(schema, ({ type, name, page, sql }) => {
    if (type === 'table' && page)
      tables.push(describeTable(String(name).toLowerCase(), Number(page), String(sql)));
  });
  return { tables, eachRow };
}
