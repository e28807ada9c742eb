import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { idForDraft, SOCKET_PATH } from '@bringsel/core';
import type { DraftOf, RecordOf, RecordType, SignedIn, SyncReply } from '@bringsel/core';
import WebSocket from 'ws';
import { createApi } from '../../mobile/src/lib/api/client';
import { TEST_PASSWORD } from '../seed/logins';

export type SimulatedMember = Awaited<ReturnType<typeof signInAs>>;

/** One of the sample team, with the same calls and socket that their phone would use. */
export async function signInAs(serverUrl: string, email: string) {
  const login = { email, password: TEST_PASSWORD, deviceName: 'Simulator' };
  const { token, user } = (await createApi(serverUrl).post<SignedIn>('/auth/sign-in', login)).data;
  const api = createApi(serverUrl, { token, onSignedOut() {} });
  const socket = new WebSocket(new URL(SOCKET_PATH, serverUrl));
  const send = (event: string, data: unknown) => socket.send(JSON.stringify({ event, data }));
  await once(socket, 'open');
  send('auth', { token });
  await once(socket, 'message');

  const { pages } = (await api.post<SyncReply>('/api/sync', {})).data;
  const cursors = Object.fromEntries(pages.map(({ scope, cursor }) => [scope, cursor]));
  const dog = pages
    .flatMap(({ records }) => records)
    .find(({ type, record }) => type === 'dog' && record.ownerUserId === user.id);

  return {
    id: user.id,
    orgId: pages.find(({ scope }) => scope !== user.id)!.scope,
    dogId: dog?.record.id ?? null,
    dogName: String(dog?.record.name ?? ''),
    api,
    send,

    async save<Type extends RecordType>(type: Type, draft: DraftOf<Type>) {
      const record = { ...draft, id: idForDraft(type, draft, randomUUID), updatedAt: Date.now() };
      const changes = [{ changeId: randomUUID(), type, op: 'put', record }];
      const { refusal, current = record } = (await api.post<SyncReply>('/api/sync', { changes, cursors }))
        .data.results[0]!;
      if (refusal) throw new Error(refusal.message);
      return current as RecordOf<Type>;
    },

    async signOut() {
      socket.close();
      await api.post('/auth/sign-out', {});
    },
  };
}
