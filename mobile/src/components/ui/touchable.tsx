import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme';
import { useAction, type Action } from './use-action';

type Props = Omit<PressableProps, 'onPress' | 'style'> & {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  /** Keeps its own background under the mouse. */
  filled?: boolean;
};

const TOGGLED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of whatever can be pressed and is no Paper button. */
export function Touchable({ onPress, style, filled, role = 'button', ...props }: Props) {
  const styles = useStyles();
  const { run } = useAction(onPress);
  // react-native-web answers the space bar only for buttons.
  const keyboard = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || props.disabled || !TOGGLED_BY_SPACE.includes(role)) return;
      event.preventDefault();
      void run();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={run}
      style={({ pressed, hovered }) => [
        style,
        (hovered || pressed) && !filled && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...keyboard}
      {...props}
    />
  );
}

const useStyles = themedStyles((color) => ({
  hovered: { backgroundColor: color.tint },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
}));
