import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { corner, space, useTheme, type Tone } from '../../theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({
  share,
  label,
  tone = 'accent',
}: {
  share: number;
  label: string;
  tone?: Tone;
}) {
  const { color } = useTheme();
  return (
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        progress={share}
        color={color[tone]}
        style={[styles.bar, { backgroundColor: color.divider }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: space.sm, borderRadius: corner.round } });
