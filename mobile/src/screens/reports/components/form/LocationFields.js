import { formatInteger } from '@mapire/domain/formats';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { Field } from '../../../../components/Field';
import { ListRow } from '../../../../components/ListRow';
import { FormTextField } from '../../../../components/TextField';
import { useFormField } from '../../../../hooks/useSchemaForm';
import { ParishRow } from './ParishRow';

function GpsRow({ gps, mode, hasPosition, accuracyMeters }) {
  const { t } = useTranslation();
  const clearProps = {
    actionLabel: t('reportForm.location.typeAddress'),
    onPress: gps.clearPosition,
  };

  if (gps.isLocating) {
    return (
      <ListRow
        icon="locate"
        tone="neutral"
        title={t('reportForm.location.locating')}
        subtitle={t('reportForm.location.locatingHint')}
        {...clearProps}
      />
    );
  }
  if (hasPosition) {
    const accuracy =
      accuracyMeters !== null &&
      t('reportForm.location.accuracy', { meters: formatInteger(accuracyMeters) });
    return (
      <ListRow
        icon="location"
        tone="success"
        title={t(
          gps.isPositionCurrent ? 'reportForm.location.located' : 'reportForm.location.saved',
        )}
        subtitle={accuracy}
        {...clearProps}
      />
    );
  }
  return (
    <ListRow
      icon="locate"
      tone="success"
      title={t('reportForm.location.useGps')}
      subtitle={t('reportForm.location.useGpsHint', { context: mode })}
      aria-label={t('reportForm.location.useGps')}
      onPress={gps.requestPosition}
    />
  );
}

export function LocationFields({ gps }) {
  const { t } = useTranslation();
  const { control } = useFormContext();
  const { value: parishId, onChange, error } = useFormField(control, 'parishId');
  const [mode, lat, accuracyMeters] = useWatch({
    control,
    name: ['mode', 'lat', 'accuracyMeters'],
  });
  const hasPosition = lat !== null;
  const addressKey = hasPosition || gps.isLocating ? 'landmark' : 'address';

  return (
    <>
      <Field label={t('reportForm.location.title', { context: mode })} error={error}>
        <RowGroup>
          <GpsRow gps={gps} mode={mode} hasPosition={hasPosition} accuracyMeters={accuracyMeters} />
          <ParishRow parishId={parishId} onChange={onChange} />
        </RowGroup>
      </Field>
      <ErrorBanner error={gps.error} tone="warning" />
      <FormTextField
        control={control}
        name="address"
        label={t(`reportForm.location.${addressKey}`)}
        labelNote={addressKey === 'landmark' && t('common.optional')}
        placeholder={t(`reportForm.location.${addressKey}Placeholder`)}
        autoComplete="street-address"
        enterKeyHint="done"
      />
    </>
  );
}
