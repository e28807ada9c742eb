import { createContext, useContext, type ComponentProps, type ReactNode, type Ref } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { corner, size, space, themedStyles } from '../../theme';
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
  Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> & {
    ref?: Ref<NativeTextInput>;
    hideLabel?: boolean;
    /** A unit or an icon button, inside the box at its end. */
    trailing?: ReactNode;
  };

export function TextBox({ label, hint, error, hideLabel, trailing, style, ...input }: TextBoxProps) {
  const styles = useStyles();
  const inSheet = useContext(InSheetContext);
  return (
    <Labelled label={label} hint={hint} error={error} hideLabel={hideLabel}>
      <View>
        <TextInput
          mode="outlined"
          dense
          aria-label={label}
          error={!!error}
          outlineStyle={styles.outline}
          style={[styles.input, !input.multiline && styles.oneLine, style]}
          contentStyle={[input.multiline && styles.manyLines, !!trailing && styles.beforeTrailing]}
          {...(inSheet && {
            render: (props) => <SheetInput {...(props as ComponentProps<typeof SheetInput>)} />,
          })}
          {...(input as ComponentProps<typeof TextInput>)}
        />
        {!!trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Labelled>
  );
}

const useStyles = themedStyles((color) => ({
  input: { backgroundColor: color.card },
  outline: { borderRadius: corner.control },
  oneLine: { height: size.control },
  manyLines: { minHeight: size.control * 2, paddingTop: space.md, paddingBottom: space.md },
  beforeTrailing: { paddingRight: size.glove },
  trailing: {
    position: 'absolute',
    top: 0,
    right: space.xs,
    height: size.control,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
