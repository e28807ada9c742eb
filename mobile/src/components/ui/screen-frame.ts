import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme';
import { useWideScreen } from './use-wide-screen';

export const InTabsContext = createContext(false);

/** The room that bars take around a screen. On a phone's tabs, the header lies above and the tab bar floats over it. */
export function useScreenFrame() {
  const insets = useSafeAreaInsets();
  const inTabs = useContext(InTabsContext);
  const hasBars = !useWideScreen() && inTabs;
  return {
    inTabs,
    top: hasBars ? 0 : insets.top,
    bottom: insets.bottom + (hasBars ? size.tabBar + space.gutter : 0),
  };
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
});

export const readingColumn = styles.column;
