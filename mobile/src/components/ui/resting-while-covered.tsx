import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** In a browser, a covered screen's rows measure zero, so a FlashList would mount every one of them. */
export function RestingWhileCovered({ children }: { children: ReactNode }) {
  const covered = !useIsFocused() && Platform.OS === 'web';
  return <Activity mode={covered ? 'hidden' : 'visible'}>{children}</Activity>;
}
