import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { textStyles, useTheme, type Tone } from '../../theme';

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
  const { color } = useTheme();
  return (
    <NativeText
      style={[
        styles[variant],
        { color: color[tone] },
        centered && styles.centered,
        tabular && styles.tabular,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1, minWidth: 0 },
});
