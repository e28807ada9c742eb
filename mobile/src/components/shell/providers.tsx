import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { queryClient } from '../../lib/query-client';
import { useTheme } from '../../theme';
import { ConfirmHost } from '../ui';
import { Themed } from './themed';

export function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Themed>
          <ThemedNavigation>
            {/* Layers go above the sheets and below the toasts. */}
            <Portal.Host>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              <ConfirmHost />
            </Portal.Host>
          </ThemedNavigation>
        </Themed>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

function ThemedNavigation({ children }: { children: ReactNode }) {
  const { night, color } = useTheme();
  const theme = useMemo(() => {
    const stock = night ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background: color.page } };
  }, [night, color]);
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={night ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
