import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND } from '../../brand';
import { corner, size, space, themedStyles, useTheme, WASH } from '../../theme';
import { Column, Inline, Text } from '../ui';

type Props = {
  /** The small line on top. */
  eyebrow: string;
  title: string;
  text?: string;
  /** `signal` is for an open alert or a running mission. */
  tone?: 'accent' | 'signal';
  /** Its buttons. */
  children?: ReactNode;
};

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function HeroCard({ eyebrow, title, text, tone = 'accent', children }: Props) {
  const { color } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[color[WASH[tone]], color.card]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={styles.card}
    >
      <Svg
        aria-hidden
        width={size.hero}
        height={size.hero}
        viewBox="0 0 100 100"
        style={StyleSheet.flatten(styles.trail)}
      >
        <Path
          d={BRAND.trail}
          stroke={color[tone]}
          strokeWidth={BRAND.lineWidth}
          strokeLinecap="round"
          fill="none"
        />
        <Circle {...BRAND.point} fill={color.signal} />
      </Svg>
      <Column gap="xs">
        <Text variant="label" tone={tone}>
          {eyebrow}
        </Text>
        <Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
          {title}
        </Text>
        {!!text && <Text variant="compact">{text}</Text>}
      </Column>
      {!!children && <Inline wrap>{children}</Inline>}
    </LinearGradient>
  );
}

const useStyles = themedStyles((color) => ({
  card: {
    minHeight: size.hero,
    gap: space.gutter,
    justifyContent: 'space-between',
    padding: space.lg,
    borderRadius: corner.hero,
    borderWidth: 1,
    borderColor: color.divider,
    overflow: 'hidden',
  },
  trail: { position: 'absolute', right: -space.md, bottom: -space.md, opacity: 0.1 },
}));
