import { act, screen } from '@testing-library/react-native';
import { startLocationUpdatesAsync } from 'expo-location';
import { defineTask } from 'expo-task-manager';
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
      timestamp: Date.now() + step * 1000,
      coords: { latitude: 49.5 + step / 1e5, longitude: 8.4, altitude: 100, accuracy: 4, speed: 1 },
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
    expect(track).toMatchObject({ status: 'finished', pointCount: 3 });
    await openScreen(`/tracks/${track.id}`);
    const drawn = screen.UNSAFE_getAllByType('MLRNGeoJSONSource').map(({ props }) => props.data);
    expect(drawn.join()).toContain('[8.4,49.50002]');
  });
});
