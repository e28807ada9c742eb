import { act, screen, waitFor } from '@testing-library/react-native';
import { getPermissionsAsync, requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { openScreen, press, settle, signInAs, wipePhone } from './support/phone';

afterAll(wipePhone);

it("leads to the phone's settings after a refusal, and schedules reminders on the way back", async () => {
  const permission = { granted: false };
  for (const call of [getPermissionsAsync, requestPermissionsAsync]) call.mockResolvedValue(permission);
  const { store, userId } = await signInAs('commander');
  await store.save('reminder', { userId, text: 'Worming', dueOn: '2199-01-01' });
  await openScreen('/reminders');
  await press('Allow notifications');
  await press('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  permission.granted = true;
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });
  await settle();
  expect(screen.queryByRole('button', { name: 'Allow notifications' })).toBeNull();
  const titles = () => scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.title);
  await waitFor(() => expect(titles()).toContain('Worming'), { timeout: 30_000 });
});
