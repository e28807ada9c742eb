import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { OpenSheetsContext } from './layer';

/** While `wanted`, Android's Back calls `onBack`, and leaves the screen or layer open. */
export function useBackKey(onBack: () => unknown, wanted = true) {
  const listens = useIsFocused() && wanted && Platform.OS === 'android';
  const back = useEffectEvent(onBack);
  const openSheets = useContext(OpenSheetsContext);
  useEffect(() => {
    if (!listens) return;
    function goBack() {
      back();
      return true;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', goBack);
    openSheets.add(goBack);
    return () => {
      listener.remove();
      openSheets.delete(goBack);
    };
  }, [listens, openSheets]);
}
