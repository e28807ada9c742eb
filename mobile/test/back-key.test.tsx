import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { expectSoundScreen, findText, openScreen, press, settle, signInAs, wipePhone } from './support/phone';

/** Android tells only the topmost modal, if there is one. */
const pressBack = () =>
  act(async () => {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (modal) void modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

const isShown = (name) => screen.queryAllByRole('button', { name }).length > 0;

function search(coordinate) {
  fireEvent.changeText(screen.getByPlaceholderText('Search a coordinate'), coordinate);
  fireEvent(screen.getByPlaceholderText('Search a coordinate'), 'submitEditing');
}

async function expectSketchToBeGuarded() {
  search('49.48, 8.46');
  await press('Add a corner here');
  await pressBack();
  await press('Keep editing');
  expect(isShown('Finish')).toBe(true);
  await pressBack();
  await press('Discard');
  await settle();
  expect(isShown('Finish')).toBe(false);
}

(Platform.OS === 'android' ? describe : describe.skip)("Android's Back", () => {
  let session;
  beforeAll(async () => (session = await signInAs('commander')));
  afterAll(wipePhone);

  it('leaves a tool before the plan, and asks before it drops a sketch', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    const plan = await session.store.save('mapPlan', { ownerId: session.userId, name: 'Forest' });
    await openScreen(`/plans/${plan.id}`);
    expectSoundScreen();
    await press('New circle');
    await pressBack();
    await press('New area');
    await expectSketchToBeGuarded();
    expect(isShown('New area')).toBe(true);
    expect(exitApp).not.toHaveBeenCalled();
  });

  it('closes what is open in a full-screen map before the map', async () => {
    // Reopened on this phone only, since the other tests share the server.
    const mission = { ...(await session.store.list('mission'))[0], status: 'planning', closedAt: null };
    await session.store.transact((records) => records.show('mission', mission.id, JSON.stringify(mission)));
    await openScreen(`/missions/${mission.id}/assignments/new`);
    expectSoundScreen();
    await press('Draw area');
    await settle();
    search('95, 10');
    await findText('Coordinate not recognized');
    await press('Map layers');
    await findText('UTM grid');

    await pressBack();
    expect(screen.queryByText('UTM grid')).toBeNull();
    expect(isShown('Clear search')).toBe(true);
    await pressBack();
    expect(isShown('Clear search')).toBe(false);
    await expectSketchToBeGuarded();
  });
});
