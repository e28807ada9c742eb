import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

export const fontFiles: Record<string, FontSource> = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

// Each weight is a family of its own. Naming a weight as well would make Android fall back to its system font.
export const typefaces: Record<400 | 500 | 600, Pick<TextStyle, 'fontFamily' | 'fontWeight'>> = {
  400: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' },
  500: { fontFamily: 'Inter_500Medium', fontWeight: 'normal' },
  600: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' },
};
