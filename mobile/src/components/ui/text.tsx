import { mapValues } from 'es-toolkit';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { textStyles, themedStyles, type Tone } from '../../theme';

type Props = TextProps & {
  variant?: keyof typeof textStyles;
  tone?: Tone | 'onFill';
  centered?: boolean;
  /** Digits of equal width, for figures that tick. */
  tabular?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
};

export function Text({ variant = 'body', tone = 'ink', centered, tabular, grow, style, ...props }: Props) {
  const inks = useInks();
  return (
    <NativeText
      style={[
        styles[variant],
        inks[tone],
        centered && styles.centered,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const useInks = themedStyles((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...textStyles,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
});
