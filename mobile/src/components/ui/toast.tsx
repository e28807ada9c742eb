import i18next from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';
import { reportFault } from '../../lib/crash-reports';
import { describeError } from '../../lib/describe-error';
import { corner, floatingShadow, size, space, themedStyles, useTheme } from '../../theme';
import { Text } from './text';

const PLAIN_MS = 3_000;
const LINGERING_MS = 8_000;

type Message = { text: string; failed?: boolean; undo?(): Promise<unknown>; position?: ToastPosition };

let showing: Message | undefined;

function show(props: Message) {
  showing = props;
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.text);
  Toast.show({
    type: 'message',
    props,
    position: props.position,
    visibilityTime: props.failed || props.undo ? LINGERING_MS : PLAIN_MS,
    onHide() {
      if (showing === props) showing = undefined;
    },
  });
}

export const showToast = (text: string, undo?: Message['undo'], position?: ToastPosition) =>
  show({ text, undo, position });

export function showError(error: unknown) {
  reportFault(error);
  show({ text: describeError(error), failed: true });
}

function MessageToast({ text, failed, undo }: Message) {
  const { color } = useTheme();
  const styles = useStyles();
  const takeBack = () => {
    Toast.hide();
    undo?.().catch(showError);
  };
  return (
    <View role={failed ? 'alert' : 'status'} aria-live="polite" style={styles.toast}>
      {failed && <CircleAlert size={size.icon} color={color.onFill} />}
      <Text variant="compact" tone="onFill" style={styles.text}>
        {text}
      </Text>
      {undo && (
        <Text role="button" variant="strong" tone="onFill" onPress={takeBack} style={styles.undo}>
          {i18next.t('common.undo')}
        </Text>
      )}
    </View>
  );
}

const config: ToastConfig = { message: ({ props, isVisible }) => isVisible && <MessageToast {...props} /> };

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  // A dialog has a host of its own. When it closes, the one below takes over its toast.
  useEffect(() => () => showing && show(showing), []);
  return (
    <Toast
      config={config}
      type="message"
      position="bottom"
      topOffset={top + space.sm}
      bottomOffset={bottom + size.tabBar + space.section}
    />
  );
}

const useStyles = themedStyles((color) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '92%',
    paddingHorizontal: space.gutter,
    borderRadius: corner.control,
    backgroundColor: color.ink,
    ...floatingShadow,
  },
  text: { flexShrink: 1, maxWidth: size.dialog, paddingVertical: space.md },
  undo: { padding: space.md, marginRight: -space.md, textDecorationLine: 'underline' },
}));
