import { HEARTBEAT_MS } from '@bringsel/core';
import { expect, onTestFinished, test, vi } from 'vitest';
import { connectSocket } from './socket';

function openLink() {
  const link = { answers: true, socket: null };
  vi.useFakeTimers();
  vi.stubGlobal(
    'WebSocket',
    class {
      constructor() {
        link.socket = this;
      }
      send = () => link.answers && receive('pong');
      close() {}
    },
  );
  const receive = (event) => link.socket.onmessage({ data: JSON.stringify({ event }) });
  const { status, close } = connectSocket('http://127.0.0.1', 'token', () => {});
  receive('ready');
  onTestFinished(() => {
    close();
    vi.useRealTimers().unstubAllGlobals();
  });
  return { link, isConnected: () => status.getState().connected };
}

test('a hidden tab, whose timers run once a minute, stays connected', () => {
  const { isConnected } = openLink();
  vi.setSystemTime(Date.now() + 60_000);
  vi.advanceTimersByTime(HEARTBEAT_MS);
  expect(isConnected()).toBe(true);
});

test('a link that stops answering is given up within 15 seconds', () => {
  const { link, isConnected } = openLink();
  link.answers = false;
  vi.advanceTimersByTime(15_000);
  expect(isConnected()).toBe(false);
});
