import { createContext, useContext, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { corner, size, space, textStyles, themedStyles, useTheme } from '../../theme';
import { Column } from './layout';
import { SheetInput } from './sheet-input';
import { Text } from './text';

export const InSheetContext = createContext(false);

export type LabelProps = { label: string; hint?: string; error?: string | null };

/** The label above a control, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  hideLabel,
  children,
}: LabelProps & { hideLabel?: boolean; children: ReactNode }) {
  return (
    <Column gap="sm">
      {!hideLabel && (
        <Text variant="label" tone="muted">
          {label}
        </Text>
      )}
      {children}
      {!!(error || hint) && (
        <Text variant="note" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </Column>
  );
}

export type TextBoxProps = LabelProps &
  TextInputProps & {
    ref?: Ref<TextInput>;
    hideLabel?: boolean;
    /** A unit or an icon button, inside the box at its end. */
    trailing?: ReactNode;
  };

export function TextBox({ label, hint, error, hideLabel, trailing, style, ...input }: TextBoxProps) {
  const { color, night } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const Input = useContext(InSheetContext) ? (SheetInput as unknown as typeof TextInput) : TextInput;
  const edge = color[error ? 'danger' : focused ? 'accent' : 'outline'];
  return (
    <Labelled label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View style={[styles.box, { borderColor: edge, outlineColor: edge }, focused && styles.focused]}>
        <Input
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={color.muted}
          cursorColor={color.accent}
          keyboardAppearance={night ? 'dark' : 'light'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.manyLines,
            !!trailing && styles.beforeTrailing,
            style,
          ]}
        />
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Labelled>
  );
}

const BORDER = 1;

const useStyles = themedStyles((color) => ({
  box: {
    flexDirection: 'row',
    borderWidth: BORDER,
    borderRadius: corner.control,
    backgroundColor: color.card,
  },
  focused: { outlineWidth: BORDER, outlineStyle: 'solid' },
  input: {
    ...textStyles.body,
    // With a line height, iOS sets a single line off centre.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2 * BORDER,
    paddingHorizontal: space.gutter,
    paddingVertical: space.none,
    borderRadius: corner.control,
    color: color.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  manyLines: {
    minHeight: size.control * 2,
    maxHeight: size.control * 5,
    paddingVertical: space.md,
    lineHeight: textStyles.compact.lineHeight,
    verticalAlign: 'top',
  },
  beforeTrailing: { paddingRight: space.none },
  trailing: { minWidth: size.touch, marginRight: space.xs, alignItems: 'center', justifyContent: 'center' },
}));
