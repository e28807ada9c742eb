import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { corner, space, useTheme, type Tone } from '../../theme';

type Props = { share: number; label: string; tone?: Tone };

/** `share` runs from 0 to 1. */
export function ProgressBar({ share, label, tone = 'accent' }: Props) {
  const { color } = useTheme();
  const percent = clamp(Math.round(share * 100) || 0, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: color.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: space.sm, borderRadius: corner.round, overflow: 'hidden' },
});
