import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { space, type Space } from '../../theme';

type Props = ViewProps & {
  gap?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  grow?: boolean;
};

export function Column({ gap = 'gutter', align, justify, grow, style, ...props }: Props) {
  return (
    <View
      style={[{ gap: space[gap], alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Inline({ gap = 'sm', align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap={gap} align={align} style={[styles.inline, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
