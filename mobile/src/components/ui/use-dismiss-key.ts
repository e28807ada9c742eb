import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back button. In a browser, Escape. */
export function useDismissKey(onDismiss: () => void) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);
}
