import { translateFieldError } from '@mapire/domain/errors';
import { get, set, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

// Metro resolves @hookform/resolvers as CommonJS, which would bundle zod and react-hook-form twice.
function validateValues(schema, values) {
  const { data, error } = schema.safeParse(values);
  const errors = {};
  for (const { path, code, message } of error?.issues ?? []) {
    const name = path.join('.') || 'form';
    if (!get(errors, name)) set(errors, name, { type: code, message });
  }
  return { values: data ?? {}, errors };
}

/** A react-hook-form form that validates with a domain schema and submits its parsed output. */
export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: (values) => validateValues(schema, values), defaultValues });
}

/** Returns react-hook-form's field object with the translated `error`. */
export function useFormField(control, name) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return { ...field, error: translateFieldError(t, fieldState.error) };
}
