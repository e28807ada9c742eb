import {
  CLOSE_UNAUTHORIZED,
  HEARTBEAT_MS,
  SILENCE_LIMIT_MS,
  SOCKET_PATH,
  type SocketMessage,
} from '@bringsel/core';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { backoffMs } from '../sync/backoff';
import type { Realtime } from './realtime';

const LONGEST_DELAY_MS = 10_000;

export function connectSocket(serverUrl: string, token: string, onSignedOut: () => void): Realtime {
  const status = createStore(() => ({ connected: false }));
  const events = mitt();
  let socket: WebSocket | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let lastHeardAt = 0;
  let asked = false;
  let closed = false;

  // A hidden tab's timers run once a minute, so a silence counts only if the server was asked in it.
  const heartbeat = setInterval(() => {
    if (socket && asked && Date.now() - lastHeardAt > SILENCE_LIMIT_MS) return retryLater();
    asked = true;
    send('ping');
  }, HEARTBEAT_MS);

  function connect() {
    hangUp();
    lastHeardAt = Date.now();
    const opening = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    socket = opening;
    opening.onopen = () => opening.send(JSON.stringify({ event: 'auth', data: { token } }));
    opening.onmessage = (message) => {
      lastHeardAt = Date.now();
      asked = false;
      const { event, data }: SocketMessage = JSON.parse(message.data);
      if (event === 'ready') {
        failures = 0;
        status.setState({ connected: true });
      }
      events.emit(event, data);
    };
    opening.onclose = ({ code }) => {
      if (code !== CLOSE_UNAUTHORIZED) return retryLater();
      close();
      onSignedOut();
    };
  }

  /** A dead link never confirms its closing, so we stop listening instead of waiting. */
  function hangUp() {
    clearTimeout(retry);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
    status.setState({ connected: false });
  }

  function retryLater() {
    hangUp();
    retry = setTimeout(connect, backoffMs(failures++, LONGEST_DELAY_MS));
  }

  function send(event: string, data?: unknown) {
    const ready = status.getState().connected && socket?.readyState === WebSocket.OPEN;
    if (ready) socket?.send(JSON.stringify({ event, data }));
    return ready;
  }

  function close() {
    closed = true;
    clearInterval(heartbeat);
    hangUp();
  }

  connect();
  return {
    status,
    send,
    close,
    on(event, listener) {
      const handler = listener as (data: unknown) => void;
      events.on(event, handler);
      return () => events.off(event, handler);
    },
    reconnectNow() {
      if (!closed && !status.getState().connected) connect();
    },
  };
}
