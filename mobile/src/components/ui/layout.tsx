import { StyleSheet, View, type FlexStyle, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../../theme';

type Props = ViewProps & {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
};

export function Column({ gap = 'gutter', align, justify, grow, style, ...props }: Props) {
  return <View style={[arrangement(gap, align, justify), grow && styles.grow, style]} {...props} />;
}

export function Inline({ gap = 'sm', align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap={gap} align={align} style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

// In a browser, a style from a sheet is compiled once, and an inline one at each render.
const arrangements: Record<string, ViewStyle> = {};
const arrangement = (gap: Space, alignItems: Props['align'], justifyContent: Props['justify']) =>
  (arrangements[`${gap} ${alignItems} ${justifyContent}`] ??= StyleSheet.create({
    box: { gap: space[gap], alignItems, justifyContent },
  }).box);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
