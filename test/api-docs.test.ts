// The reference pages are written from the schemas. `npm run docs:api` renews them.
import { definitionOf, RECORD_TYPES } from '@bringsel/core';
import { format, resolveConfig } from 'prettier';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { serverForTests } from '../server/test/server-for-tests';

const server = await serverForTests();
const LAST_INSTANT = Date.UTC(2200, 0, 1);

function typeOf(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return choices.map(typeOf).join(' | ');
  if (schema.nullable) return `${typeOf({ ...schema, nullable: false })} | null`;
  if (schema.enum) return schema.enum.map((value) => JSON.stringify(value)).join(' | ');
  if (schema.type === 'array') return `(${typeOf(schema.items ?? {})})[]`;
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(
      ([name, field]) =>
        `${JSON.stringify(name)}${schema.required?.includes(name) ? '' : '?'}: ${typeOf(field)};${remarkOn(field)}`,
    );
    return `{\n${fields.join('\n')}\n}`;
  }
  if (schema.type === 'object') return `Record<string, ${typeOf(schema.additionalProperties || {})}>`;
  return schema.type === 'integer' ? 'number' : [schema.type ?? 'unknown'].flat().join(' | ');
}

function remarkOn(field) {
  const { format: kind, minimum, maximum, maxLength, maxItems } = field.anyOf?.[0] ?? field;
  const range =
    maximum < 2 ** 31 - 1 && (minimum === undefined ? `up to ${maximum}` : `${minimum} to ${maximum}`);
  const remarks = [
    field.description,
    kind,
    maximum === LAST_INSTANT && 'time',
    range,
    maxLength && `up to ${maxLength} characters`,
    maxItems && `up to ${maxItems}`,
  ];
  return remarks.some(Boolean) ? ` // ${remarks.filter(Boolean).join(', ')}` : '';
}

function codeBlock(schemas) {
  const types = Object.entries(schemas).flatMap(([name, schema]) =>
    schema ? `type ${name} = ${typeOf(schema)};` : [],
  );
  return types.length > 0 ? ['```ts', ...types, '```'].join('\n') : '';
}

function describeRoute(
  path,
  method,
  { summary, description, security, parameters = [], requestBody, responses },
) {
  const query = parameters.filter((parameter) => parameter.in === 'query');
  const Query = query.length > 0 && {
    properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
    required: query.filter(({ required }) => required).map(({ name }) => name),
  };
  const [Body, Reply] = [requestBody, responses[200]].map(
    (part) => part?.content?.['application/json']?.schema,
  );
  const words = [summary, description, security?.length === 0 && 'Needs no session token.'];
  return [
    `## \`${method.toUpperCase()} ${path}\``,
    words.filter(Boolean).join(' '),
    codeBlock({ Query, Body, Reply }),
  ];
}

function describeRecord(type) {
  const { schema, references = {}, identity } = definitionOf(type);
  const code = (names) => names.map((name) => `\`${name}\``).join(', ');
  const parents = Object.keys(references).filter((name) => references[name].onDelete === 'cascade');
  const words = [
    identity && `Its id is derived from ${code(identity)}.`,
    parents.length > 0 && `It is deleted along with the record in ${code(parents)}.`,
  ];
  const fields = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const { id, updatedAt, ...properties } = fields.properties;
  return [
    `## \`${type}\``,
    words.filter(Boolean).join(' '),
    codeBlock({ Fields: { ...fields, properties } }),
  ];
}

async function expectPage(name, paragraphs) {
  const filepath = `docs/${name}.md`;
  const page = await format(paragraphs.join('\n\n'), { ...(await resolveConfig(filepath)), filepath });
  await expect(page).toMatchFileSnapshot(`../${filepath}`);
}

test('docs/api.md describes every route as it is', () =>
  expectPage('api', [
    '# API',
    'Generated from the schemas by `npm run docs:api`.',
    'Send the token from a sign-in as `Authorization: Bearer <token>`. Times are epoch milliseconds. An error has a status of 400 or more and the body `{ code, message, details }`, where `code` is stable. Nearly all data travels through `POST /api/sync` as [records](records.md). [Realtime](realtime.md) describes the socket.',
    ...Object.entries(server.app.swagger().paths).flatMap(([path, methods]) =>
      Object.entries(methods).flatMap(([method, operation]) => describeRoute(path, method, operation)),
    ),
  ]));

test('docs/records.md describes every record type as it is', () =>
  expectPage('records', [
    '# Records',
    'Generated from the schemas by `npm run docs:api`.',
    'Every record also has an `id`, a UUID that its maker chooses unless it is derived (see `derivedId` in `core`), and an `updatedAt` time. Times are epoch milliseconds, and dates are `YYYY-MM-DD`. A field marked `?` may be left out of a new record.',
    ...RECORD_TYPES.flatMap(describeRecord),
  ]));
