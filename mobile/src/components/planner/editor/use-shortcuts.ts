import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import type { ShortcutHandlers } from './shortcuts';

/** The one key that a phone has: Android's Back leaves the tool before it leaves the screen. */
export function useShortcuts(handlers: ShortcutHandlers) {
  const leave = useEffectEvent(() => handlers.leave?.());
  const canLeave = !!handlers.leave;
  useEffect(() => {
    if (!canLeave) return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      leave();
      return true;
    }).remove;
  }, [canLeave]);
}
