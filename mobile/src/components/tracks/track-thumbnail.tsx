import { isHiddenTrail, type Track } from '@bringsel/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { corner, size, themedStyles, useTheme } from '../../theme';
import { TRACK_LOOKS } from '../map/track-overlays';
import { ROLE_ICONS } from './role-icons';

const STROKE_WIDTH = 5;

export function TrackThumbnail({ track }: { track: Pick<Track, 'shape' | 'role' | 'blind'> }) {
  const { color } = useTheme();
  const styles = useStyles();
  const { tone, dashes } = TRACK_LOOKS[track.role];
  const hidden = isHiddenTrail(track);
  const Icon = hidden ? EyeOff : ROLE_ICONS[track.role];
  return (
    <View aria-hidden style={styles.frame}>
      {hidden || !track.shape.includes('L') ? (
        <Icon size={size.icon} color={color[tone]} />
      ) : (
        <Svg width={size.touch} height={size.touch} viewBox="-4 -4 108 108">
          <Path
            d={track.shape}
            fill="none"
            stroke={color[tone]}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={dashes?.map((length) => length * STROKE_WIDTH)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = themedStyles((color) => ({
  frame: {
    width: size.thumbnail,
    height: size.thumbnail,
    borderRadius: corner.small,
    backgroundColor: color.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
