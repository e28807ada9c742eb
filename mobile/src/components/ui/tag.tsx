import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { corner, space, useTheme, WASH, type Tone } from '../../theme';
import { Text } from './text';

/** A state, in words and colour. In a `Column`, wrap it in `Inline` so that it does not stretch. */
export function Tag({
  label,
  tone = 'muted',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}) {
  const { color } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: color[WASH[tone]] }]}>
      {Icon ? (
        <Icon size={space.md} color={color[tone]} />
      ) : (
        <View style={[styles.dot, { backgroundColor: color[tone] }]} />
      )}
      <Text variant="tiny" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
  dot: { width: corner.tiny, height: corner.tiny, borderRadius: corner.round },
  label: { flexShrink: 1 },
});
