import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { usePreferences } from '../../lib/preferences';
import { queryClient } from '../../lib/query-client';
import { ThemeContext, themes } from '../../theme';
import { ConfirmHost, ToastHost } from '../ui';
import { paperThemeFor } from '../ui/paper-theme';

export function Providers({ children }: { children: ReactNode }) {
  const systemTheme = useColorScheme() === 'dark' ? 'night' : 'day';
  const choice = usePreferences(({ theme }) => theme);
  const theme = themes[choice === 'system' ? systemTheme : choice];
  const { paper, navigation } = useMemo(() => {
    const stock = theme.night ? DarkTheme : DefaultTheme;
    return {
      paper: paperThemeFor(theme),
      navigation: { ...stock, colors: { ...stock.colors, background: theme.color.page } },
    };
  }, [theme]);

  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <ThemeProvider value={navigation}>
            <PaperProvider theme={paper}>
              <StatusBar style={theme.night ? 'light' : 'dark'} />
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <ConfirmHost />
              <ToastHost />
            </PaperProvider>
          </ThemeProvider>
        </ThemeContext>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
