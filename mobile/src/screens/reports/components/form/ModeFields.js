import { REPORT_MODES } from '@mapire/domain/reports';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';
import { FormTextField } from '../../../../components/TextField';
import { useStoreValue } from '../../../../context/StoreContext';
import { useFormField } from '../../../../hooks/useSchemaForm';
import { reportFormsStore } from '../../../../stores/reportFormsStore';

const MODE_FIELD_NAMES = ['affectedName', 'affectedId', 'communityName', 'affectedCount'];

export function ModeFields({ gps }) {
  const { t } = useTranslation();
  const { control, getValues, setValue, clearErrors } = useFormContext();
  const { value: mode, onChange } = useFormField(control, 'mode');
  const rememberedAddress = useStoreValue(reportFormsStore, (state) => state.lastLocation?.address);

  function changeMode(nextMode) {
    // The prefilled location is the user's own; the affected people can be somewhere else.
    if (mode === 'own' && nextMode !== 'own') {
      gps.clearPosition();
      if (getValues('address') === rememberedAddress) setValue('address', '');
    }
    clearErrors(MODE_FIELD_NAMES);
    onChange(nextMode);
  }

  return (
    <>
      <Field label={t('reportForm.mode.label')}>
        <ChipGroup
          label={t('reportForm.mode.label')}
          options={REPORT_MODES.map((value) => ({ value, label: t(`reportForm.mode.${value}`) }))}
          value={mode}
          onChange={changeMode}
        />
      </Field>
      {mode === 'third_party' && (
        <>
          <FormTextField
            control={control}
            name="affectedName"
            label={t('reportForm.mode.affectedName')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormTextField
            control={control}
            name="affectedId"
            label={t('reportForm.mode.affectedId')}
            labelNote={t('common.optional')}
            placeholder={t('profile.fields.nationalIdPlaceholder')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      {mode === 'collective' && (
        <>
          <FormTextField
            control={control}
            name="communityName"
            label={t('reportForm.mode.communityName')}
            autoCapitalize="words"
          />
          <FormTextField
            control={control}
            name="affectedCount"
            label={t('reportForm.mode.affectedCount')}
            inputMode="numeric"
          />
        </>
      )}
    </>
  );
}
