import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { startLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Vibration } from 'react-native';
import '../src/lib/recording/location-task';
import {
  expectSoundScreen,
  findText,
  openScreen,
  press,
  settle,
  signInAs,
  startPhone,
  wipePhone,
} from './support/phone';

it('a link leads a signed-out phone to the sign-in', async () => {
  await startPhone('handler');
  await openScreen('/dogs');
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expectSoundScreen();
});

describe('a signed-in phone', () => {
  let session;
  beforeAll(async () => (session = await signInAs('solo')));
  afterAll(wipePhone);

  it('says so at an address that has no screen', async () => {
    await openScreen('/nowhere');
    expect(screen.getByText('There is no screen at this address')).toBeOnTheScreen();
  });

  it('records what the background task delivers, and draws it on the native map', async () => {
    const [taskName, runTask] = defineTask.mock.calls[0];
    await openScreen('/record');
    await press('Start');
    await findText('Pause');
    await settle();
    expect(startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({ pausesUpdatesAutomatically: false }),
    );

    const locations = [0, 1, 2].map((step) => ({
      timestamp: Date.now() + step * 2000,
      coords: { latitude: 49.5 + step / 1e4, longitude: 8.4, altitude: 100, accuracy: 4, speed: 5.5 },
    }));
    await act(() => runTask({ data: { locations } }));
    expectSoundScreen();
    await press('Stop');
    await press('Stop and save');
    await findText('Track saved');
    await settle();
    expectSoundScreen();
    screen.unmount();

    const [track] = await session.store.list('track');
    expect(track).toMatchObject({ status: 'finished', distanceM: expect.closeTo(22, -1) });
    await openScreen(`/tracks/${track.id}`);
    expect(screen.queryByText('Track saved')).toBeNull();
    const drawn = screen.UNSAFE_getAllByType('MLRNGeoJSONSource').map(({ props }) => props.data);
    expect(drawn.join()).toContain('[8.4,49.5]');
  });
});

describe("a team member's phone", () => {
  let session;
  beforeAll(async () => (session = await signInAs('trainer')));
  afterAll(wipePhone);

  it('rings for an alert over any screen, and takes the answer', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await openScreen('/settings');
    vibrate.mockClear();

    // Put there as a sync would, since the other tests share the server and expect no open alert.
    const [{ id: orgId }] = await session.store.list('organization');
    const [earlier] = await session.store.list('alert');
    const now = session.store.now();
    const alert = {
      ...earlier,
      id: randomUUID(),
      orgId,
      title: 'Hiker overdue',
      status: 'open',
      stoodDownAt: null,
      createdAt: now,
      updatedAt: now,
    };
    await act(async () => {
      await session.store.transact((records) => records.show('alert', alert.id, JSON.stringify(alert)));
      session.realtime.receive('alert.created', alert);
    });
    await findText('Hiker overdue');
    await settle();
    expectSoundScreen();
    expect(vibrate).toHaveBeenCalled();

    await press('Unavailable');
    await settle();
    expect(await session.store.find('alertResponse', { alertId: alert.id })).toMatchObject([
      { answer: 'unavailable' },
    ]);
  });
});

describe("a commander's phone", () => {
  let session;
  beforeAll(async () => (session = await signInAs('commander')));
  afterAll(wipePhone);

  // The sample mission is closed, so the test of all routes does not reach these.
  it.each(['map', 'edit', 'assignments/new'])("renders an open mission's %s", async (path) => {
    const [mission] = await session.store.list('mission');
    const reopened = JSON.stringify({ ...mission, status: 'active', closedAt: null });
    await session.store.transact((records) => records.show('mission', mission.id, reopened));
    await openScreen(`/missions/${mission.id}/${path}`);
    await findText(path === 'map' ? 'Teams' : 'Save');
    expectSoundScreen();
  });
});
