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
      primaryContainer: color.selection,
      onPrimaryContainer: color.accent,
      secondary: color.accent,
      secondaryContainer: color.selection,
      onSecondaryContainer: color.accent,
      background: color.page,
      onBackground: color.ink,
      surface: color.card,
      onSurface: color.ink,
      surfaceVariant: color.tint,
      onSurfaceVariant: color.muted,
      surfaceDisabled: color.divider,
      onSurfaceDisabled: color.muted,
      outline: color.outline,
      outlineVariant: color.divider,
      error: color.danger,
      backdrop: color.scrim,
      elevation: { ...mapValues(stock.colors.elevation, () => color.card), level0: 'transparent' },
    },
  };
}
