import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { OpenSheetsContext, type LayerProps } from './layer';

/** On a phone the sheet stays in the app's window, where it hears of the keyboard. Android's Back closes it. */
export function SheetLayer({ onClose, children }: LayerProps) {
  const close = useEffectEvent(onClose);
  const openSheets = useContext(OpenSheetsContext);
  useEffect(() => {
    function goBack() {
      close();
      return true;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', goBack);
    openSheets.add(goBack);
    return () => {
      listener.remove();
      openSheets.delete(goBack);
    };
  }, [openSheets]);
  return children;
}
