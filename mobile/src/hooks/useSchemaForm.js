import { zodResolver } from '@hookform/resolvers/zod';
import { translateFieldError } from '@mapire/domain/errors';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A react-hook-form form that validates with a domain schema and submits its parsed output. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Returns react-hook-form's field object with the translated `error`. */
export function useFormField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: translateFieldError(t, fieldState.error) };
}
