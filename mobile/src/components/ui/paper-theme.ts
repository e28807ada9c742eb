import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from '../../theme';
import { typefaces } from '../../typefaces';

export function paperThemeFor({ night, color }: Theme): MD3Theme {
  const stock = night ? MD3DarkTheme : MD3LightTheme;
  return {
    ...stock,
    fonts: mapValues(stock.fonts, (font) => ({
      ...font,
      ...typefaces[400],
      letterSpacing: 0,
    })) as MD3Theme['fonts'],
    colors: {
      ...stock.colors,
      primary: color.accent,
      onPrimary: color.onFill,
      background: color.page,
      surface: color.card,
      onSurface: color.ink,
      onSurfaceVariant: color.muted,
      outline: color.outline,
      error: color.danger,
    },
  };
}
