import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Sheets and dialogs make way only for a keyboard that opens after them, and would lie behind that of the screen. */
export function useKeyboardDismissed() {
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
}
