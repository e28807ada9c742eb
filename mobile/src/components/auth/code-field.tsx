import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { space, textStyles } from '../../theme';
import { TextField } from '../forms/text-field';
import { type FieldProps } from '../forms/use-field';
import type { TextBoxProps } from '../ui/text-box';

export function CodeField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & TextBoxProps,
) {
  return <TextField inputMode="numeric" autoComplete="one-time-code" style={styles.digits} {...props} />;
}

const styles = StyleSheet.create({
  digits: { ...textStyles.heading, letterSpacing: space.sm, textAlign: 'center' },
});
