import { useWatch } from 'react-hook-form';
import { CharacterCount } from '../../../components/CharacterCount';
import { Field } from '../../../components/Field';
import { FormTextField } from '../../../components/TextField';

/** A multiline FormTextField that counts its characters against `maxLength`. */
export function MultilineField({ control, name, maxLength, ...fieldProps }) {
  const text = useWatch({ control, name });
  return (
    <Field>
      <FormTextField control={control} name={name} multiline {...fieldProps} />
      <CharacterCount text={text} maxLength={maxLength} />
    </Field>
  );
}
