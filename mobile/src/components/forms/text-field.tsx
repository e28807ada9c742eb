import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/icon-button';
import { TextBox, type TextBoxProps } from '../ui/text-box';
import { useSubmitOnEnter } from './submit-on-enter';
import { useField, type FieldProps } from './use-field';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & TextBoxProps;

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: Props<Values, Output>) {
  const { ref, value, onChange, onBlur, error } = useField(form, name);
  return (
    <TextBox
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      onSubmitEditing={useSubmitOnEnter()}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  return (
    <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          tone="muted"
          label={t(shown ? 'forms.hide' : 'forms.show')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
