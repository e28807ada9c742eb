import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { corner, size, useTheme, WASH, type Tone } from '../../theme';

export function IconBadge({
  icon: Icon,
  tone = 'accent',
  large,
}: {
  icon: LucideIcon;
  tone?: Tone;
  large?: boolean;
}) {
  const { color } = useTheme();
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor: color[WASH[tone]] }]}>
      <Icon size={large ? size.largeIcon : size.icon} color={color[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: size.rowBadge,
    height: size.rowBadge,
    borderRadius: corner.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: size.thumbnail, height: size.thumbnail },
});
