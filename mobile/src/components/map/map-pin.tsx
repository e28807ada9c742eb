import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { corner, floatingShadow, size, space, themedStyles, useTheme, type Tone } from '../../theme';
import { Text } from '../ui';

const CAPTION_WIDTH = 140;

type PinProps = {
  icon?: LucideIcon;
  /** One or two characters in place of an icon. */
  initials?: string;
  caption?: string;
  tone?: Tone | 'violet';
  selected?: boolean;
};

/** A marker's view: a disc on the spot, with its caption beneath. */
export function MapPin({ icon: Icon, initials, caption, tone = 'ink', selected }: PinProps) {
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.disc, selected && styles.selectedDisc, { backgroundColor: color[tone] }]}>
        {Icon ? (
          <Icon size={size.smallIcon} color={color.onFill} />
        ) : (
          <Text variant="tiny" tone="onFill" allowFontScaling={false}>
            {initials}
          </Text>
        )}
      </View>
      {!!caption && (
        <View style={styles.captionRow}>
          <Text variant="tiny" centered numberOfLines={2} style={styles.caption}>
            {caption}
          </Text>
        </View>
      )}
    </View>
  );
}

type GripProps = {
  tone?: Tone;
  selected?: boolean;
  /** Smaller, for "insert a corner here". */ minor?: boolean;
};

/** A marker's view for a corner that can be dragged. It is small to the eye and thumb-sized to the touch. */
export function MapGrip({ tone = 'accent', selected, minor }: GripProps) {
  const { color } = useTheme();
  const styles = useStyles();
  const colors = {
    borderColor: color[selected ? 'card' : tone],
    backgroundColor: color[selected ? tone : 'card'],
  };
  return (
    <View style={styles.target}>
      <View style={[styles.grip, minor && styles.minorGrip, colors]} />
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 2,
    borderColor: color.card,
    ...floatingShadow,
  },
  selectedDisc: { width: size.touch, height: size.touch, borderWidth: 4 },
  captionRow: {
    position: 'absolute',
    top: size.touch - space.xs,
    width: CAPTION_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: corner.tiny,
    borderRadius: corner.tiny,
    overflow: 'hidden',
    backgroundColor: color.card,
  },
  grip: { width: space.lg, height: space.lg, borderRadius: corner.round, borderWidth: 3 },
  minorGrip: { width: space.md, height: space.md, borderWidth: 2, opacity: 0.85 },
}));
