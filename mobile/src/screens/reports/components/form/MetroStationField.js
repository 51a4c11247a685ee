import { searchMetroStations } from '@mapire/domain/areas';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../../components/SelectField';
import { useFormField } from '../../../../hooks/useSchemaForm';

export function MetroStationField() {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(useFormContext().control, 'metroStation');

  const searchStationOptions = (query) =>
    searchMetroStations(query).map(({ name, lines }) => ({
      value: name,
      title: name,
      subtitle: lines.map((line) => t('reportForm.location.stationLine', { line })).join(' · '),
    }));

  return (
    <SelectField
      label={t('reportForm.location.station')}
      placeholder={t('reportForm.location.stationPlaceholder')}
      searchLabel={t('reportForm.location.stationSearch')}
      searchOptions={searchStationOptions}
      value={value}
      valueLabel={value}
      onChange={onChange}
      error={error}
    />
  );
}
