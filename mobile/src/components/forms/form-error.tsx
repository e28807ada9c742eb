import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import type { Form } from './use-schema-form';

type Props<Values extends FieldValues, Output> = {
  form: Form<Values, Output>;
  /** For long forms, where the field with the error may be scrolled away. */
  pointsToFields?: boolean;
};

export function FormError<Values extends FieldValues, Output>({
  form,
  pointsToFields,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  if (errors.root) return <Notice tone="danger" text={errors.root.message} />;
  if (!pointsToFields || Object.keys(errors).length === 0) return null;
  return (
    <Text variant="note" tone="danger" centered>
      {t('forms.checkFields')}
    </Text>
  );
}
