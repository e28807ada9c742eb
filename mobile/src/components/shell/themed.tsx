import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { usePreferences } from '../../lib/preferences';
import { usePageAppearance } from '../../lib/use-page-appearance';
import { ThemeContext, themes } from '../../theme';
import { paperThemeFor } from '../ui/paper-theme';
import { ToastHost } from '../ui/toast';

/** What every page needs, with or without the router. */
export function Themed({ children }: { children: ReactNode }) {
  const systemTheme = useColorScheme() === 'dark' ? 'night' : 'day';
  const choice = usePreferences(({ theme }) => theme);
  const theme = themes[choice === 'system' ? systemTheme : choice];
  const paperTheme = useMemo(() => paperThemeFor(theme), [theme]);
  usePageAppearance(theme);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>
        {children}
        <ToastHost />
      </PaperProvider>
    </ThemeContext>
  );
}
