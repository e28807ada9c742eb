import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { size, useTheme } from '../../theme';
import { IconButton, Inline, Text } from '../ui';

const FRAME_MS = 100;
const FRAMES = 250;
const KEY_SHARES: Record<string, number> = {
  ArrowLeft: -0.02,
  ArrowDown: -0.02,
  ArrowRight: 0.02,
  ArrowUp: 0.02,
  Home: -1,
  End: 1,
};

type Props = {
  from: number;
  to: number;
  value: number;
  onChange(value: number): void;
  /** The value in words, such as a time of day. */
  valueText: string;
};

/** Moves through a span of time, by hand or by itself. */
export function ReplaySlider({ from, to, value, onChange, valueText }: Props) {
  const { t } = useTranslation();
  const { color } = useTheme();
  const [playing, setPlaying] = useState(false);
  // The native sliders count in 32-bit floats, which are too coarse for epoch milliseconds.
  const share = to > from ? clamp((value - from) / (to - from), 0, 1) : 1;
  const moveTo = (next: number) => onChange(next >= 1 ? to : from + Math.max(0, next) * (to - from));

  const advance = useEffectEvent(() => (share < 1 ? moveTo(share + 1 / FRAMES) : setPlaying(false)));
  useEffect(() => {
    if (!playing) return;
    const timer = setInterval(() => advance(), FRAME_MS);
    return () => clearInterval(timer);
  }, [playing]);

  function togglePlaying() {
    if (!playing && share === 1) moveTo(0);
    setPlaying(!playing);
  }

  // The library's web slider answers only the pointer.
  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      if (!(event.key in KEY_SHARES)) return;
      event.preventDefault();
      moveTo(share + KEY_SHARES[event.key]!);
    },
  };

  return (
    <Inline gap="md">
      <IconButton
        kind="main"
        icon={playing ? Pause : Play}
        label={t(playing ? 'replay.pause' : 'replay.play')}
        onPress={togglePlaying}
      />
      <Slider
        aria-label={t('replay.title')}
        aria-valuenow={Math.round(share * 100)}
        aria-valuetext={valueText}
        tabIndex={0}
        value={share}
        onValueChange={moveTo}
        onSlidingStart={() => setPlaying(false)}
        tapToSeek
        minimumTrackTintColor={color.accent}
        maximumTrackTintColor={color.outline}
        thumbTintColor={color.accent}
        style={styles.slider}
        {...keyboard}
      />
      <Text variant="label" tabular>
        {valueText}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: size.touch } });
