import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { idForDraft, SOCKET_PATH } from '@bringsel/core';
import WebSocket from 'ws';

let lastStamp = 0;
const nextStamp = (record) => (lastStamp = Math.max(Date.now(), lastStamp + 1, (record.updatedAt ?? 0) + 1));

/** Talks to a server as any HTTP client would, without the app's own checks. */
export function apiClient(url, token = undefined) {
  async function request(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && Object.getPrototypeOf(body) === Object.prototype;
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: json ? JSON.parse(bytes.toString()) : null,
    };
  }

  async function push(op, type, fields) {
    const record = { ...fields, id: idForDraft(type, fields, randomUUID), updatedAt: nextStamp(fields) };
    const reply = await request('POST', '/api/sync', {
      changes: [{ changeId: randomUUID(), type, op, record }],
    });
    if (reply.status !== 200) return { refusal: reply.body, record: null };
    const [{ refusal, current = record }] = reply.body.results;
    return { refusal, record: current };
  }

  return {
    request,
    get: (path, headers = {}) => request('GET', path, undefined, headers),
    post: (path, body = undefined) => request('POST', path, body),
    /** These two answer `{ refusal, record }`, where `record` is what the server holds afterwards. */
    tryPut: (type, fields) => push('put', type, fields),
    tryDelete: (type, record) => push('delete', type, record),

    async put(type, fields) {
      const { refusal, record } = await push('put', type, fields);
      if (refusal) throw new Error(`${type} was refused: ${refusal.code}: ${refusal.message}`);
      return record;
    },

    /** Every record of the type that a fresh device would receive. */
    async pull(type) {
      const cursors = {};
      const found = new Map();
      for (let remaining = 1; remaining > 0;) {
        const { body } = await request('POST', '/api/sync', { cursors });
        for (const page of body.pages) {
          cursors[page.scope] = page.cursor;
          for (const entry of page.records) if (entry.type === type) found.set(entry.record.id, entry.record);
        }
        remaining = body.remaining;
      }
      return [...found.values()];
    },

    /** A signed-in socket. `received(event)` lists the data of each such event so far. */
    async connect(serverUrl = url) {
      const socket = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
      const messages = [];
      const send = (event, data = undefined) => socket.send(JSON.stringify({ event, data }));
      socket.on('message', (bytes) => messages.push(JSON.parse(bytes.toString())));
      const closed = new Promise((resolve) => socket.on('close', resolve));
      await once(socket, 'open');
      send('auth', { token });
      await Promise.race([once(socket, 'message'), closed]);
      const received = (event) =>
        messages.filter((message) => message.event === event).map(({ data }) => data);
      return { socket, send, received, closed };
    },
  };
}
