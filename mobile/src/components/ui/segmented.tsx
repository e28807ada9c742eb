import { View } from 'react-native';
import { corner, size, space, themedStyles } from '../../theme';
import type { Option } from './choices';
import { Text } from './text';
import { Touchable } from './touchable';

type Props<Value> = { options: readonly Option<Value>[]; value: Value; onChange(value: Value): unknown };

/** Switches between the views of one screen. */
export function Segmented<Value extends string>({ options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            filled={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'accent' : 'muted'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  track: {
    flexDirection: 'row',
    padding: space.hair,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: color.divider,
    backgroundColor: color.card,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control - space.hair,
  },
  selected: { backgroundColor: color.selection },
}));
