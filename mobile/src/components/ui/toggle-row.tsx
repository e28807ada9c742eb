import { View } from 'react-native';
import { corner, size, space, themedStyles } from '../../theme';
import { Row, type RowProps } from './row';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'> & {
  value: boolean;
  onChange(value: boolean): unknown;
};

/** The whole row is the switch, so that a gloved thumb hits it. */
export function ToggleRow({ value, onChange, ...row }: Props) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((color) => ({
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: corner.round,
    backgroundColor: color.outline,
  },
  on: { backgroundColor: color.accent, alignItems: 'flex-end' },
  thumb: { width: size.icon, height: size.icon, borderRadius: corner.round, backgroundColor: color.card },
}));
