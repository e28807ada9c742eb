import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { corner, size, themedStyles, useTheme } from '../../theme';
import { Text } from '../ui';

/** A milestone's number, or a tick once it is reached. */
export function StepBadge({ index, reached }: { index: number; reached?: boolean }) {
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.badge, reached && styles.reached]}>
      {reached ? (
        <Check size={size.smallIcon} color={color.onFill} />
      ) : (
        <Text variant="label" tone="muted" tabular>
          {index + 1}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  badge: {
    minWidth: size.largeIcon,
    minHeight: size.largeIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: color.outline,
  },
  reached: { backgroundColor: color.good, borderColor: color.good },
}));
