import { TextInput } from '@mantine/core';
import { translateFieldError } from '@mapire/domain/errors';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Binds a Mantine input `component` to the field `name` of a `useSchemaForm` form. */
export function FormField({ component: Input = TextInput, control, name, ...props }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return <Input {...field} error={translateFieldError(t, fieldState.error)} {...props} />;
}
