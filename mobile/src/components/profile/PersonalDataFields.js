import { getRefusal } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../TextField';
import { NationalIdDispute } from './NationalIdDispute';
import { StateField } from './StateField';

const NATIONAL_ID_REFUSAL_REASONS = ['national_id_in_use', 'national_id_released'];

export function isNationalIdRefusal(error) {
  return NATIONAL_ID_REFUSAL_REASONS.includes(getRefusal(error)?.reason);
}

/** Shows a failed save beside the cédula field when that field is its cause. */
export function showNationalIdError(form, error) {
  if (!isNationalIdRefusal(error)) return;
  form.setError('nationalId', { message: getRefusal(error).reason }, { shouldFocus: true });
}

export function PersonalDataFields({ form }) {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  return (
    <>
      <FormTextField
        control={control}
        name="fullName"
        label={t('profile.fields.fullName')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('nationalId')}
      />
      <FormTextField
        control={control}
        name="nationalId"
        label={t('profile.fields.nationalId')}
        placeholder={t('profile.fields.nationalIdPlaceholder')}
        hint={t('profile.fields.nationalIdHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <NationalIdDispute form={form} />
      <StateField control={control} />
    </>
  );
}
