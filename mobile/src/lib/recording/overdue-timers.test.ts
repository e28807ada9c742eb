import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { overdueTimersWaiter } from './overdue-timers';

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout'] }));
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** The clock goes on while timers stand still, as in Android's background. */
function inBackground() {
  const wait = overdueTimersWaiter();
  return async (atMs) => {
    vi.spyOn(Date, 'now').mockReturnValue(atMs);
    const task = { ended: false };
    void wait().then(() => (task.ended = true));
    await new Promise(setImmediate);
    return task;
  };
}

test('a task stays only while timers are overdue, until they have fired', async () => {
  const taskAt = inBackground();
  expect([await taskAt(0), await taskAt(1_000)]).toEqual([{ ended: true }, { ended: true }]);
  const late = await taskAt(4_000);
  expect(late.ended).toBe(false);
  await vi.runAllTimersAsync();
  expect([late, await taskAt(5_000)]).toEqual([{ ended: true }, { ended: true }]);
});

test('tasks do not pile up where timers never fire', async () => {
  const taskAt = inBackground();
  const tasks = [];
  for (let atMs = 0; atMs < 30_000; atMs += 1_000) tasks.push(await taskAt(atMs));
  expect(tasks.filter(({ ended }) => !ended)).toEqual([]);
});
