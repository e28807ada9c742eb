import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { receiverFixes, zigzag } from '../../core/test/receiver';
import { openRecordingDevice } from './recording-device';

export const PLAN = { role: 'dog', dogId: null, name: 'North' };
export const START = Date.now() - 3_600_000;
export const WALK = receiverFixes(zigzag(1_000), { from: START, driftM: 0 });

export async function setUpPhone(server, parts = {}) {
  const user = await server.addUser();
  const folder = await mkdtemp(join(tmpdir(), 'bringsel-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  const clock = { now: START };
  async function launch() {
    const device = await openRecordingDevice(server, user, { folder, clock, ...parts });
    await device.store.sql.run('pragma synchronous = off');
    onTestFinished(() => device.kill());
    return device;
  }
  return { user, launch, phone: await launch() };
}

export const timesOf = (segments) => segments.map((segment) => segment.map(({ t }) => t));
export const shownTimes = ({ recorder }) => timesOf(recorder.state.getState().phone.segments);
