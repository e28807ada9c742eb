import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Modal, Platform } from 'react-native';
import { expectSoundScreen, findText, openScreen, press, settle, signInAs, wipePhone } from './support/phone';

const TABLET = { width: 1180, height: 820, scale: 2, fontScale: 1 };

beforeAll(async () => {
  Dimensions.set({ window: TABLET, screen: TABLET });
  await signInAs('solo');
});
afterAll(wipePhone);

it('asks over a dialog and closes both at once, on iOS without the modals that would get stuck', async () => {
  await openScreen('/reminders');
  await press('Add reminder');
  fireEvent.changeText(await screen.findByPlaceholderText(/./), 'Worming');
  await settle();
  await press('Close');
  await findText('Discard your changes?');
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);

  await press('Discard');
  await settle();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expectSoundScreen();
});
