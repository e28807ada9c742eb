import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useTranslation } from 'react-i18next';
import { useRecordingSeconds } from '../../lib/recording/use-recording-seconds';
import { useFormat } from '../../lib/use-format';
import { corner, floatingShadow, size, space, themedStyles, useTheme } from '../../theme';
import { Text, Touchable } from '../ui';

export function RecordButton() {
  const { t } = useTranslation();
  const { color } = useTheme();
  const styles = useStyles();
  const format = useFormat();
  const seconds = useRecordingSeconds();
  return (
    <Touchable
      role="link"
      filled
      aria-label={seconds === null ? t('nav.record') : t('shell.backToRecording')}
      onPress={() => router.navigate('/record')}
      style={[styles.button, seconds !== null && styles.running]}
    >
      {seconds === null ? (
        <CircleDot size={size.largeIcon} color={color.onFill} />
      ) : (
        <Text variant="label" tone="onFill" tabular maxFontSizeMultiplier={1.2}>
          {format.stopwatch(seconds)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((color) => ({
  button: {
    minWidth: size.recordButton,
    height: size.recordButton,
    marginHorizontal: space.xs,
    marginBottom: space.section,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: color.accent,
    ...floatingShadow,
  },
  running: { backgroundColor: color.signal },
}));
