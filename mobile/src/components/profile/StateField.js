import { getState, searchStates } from '@mapire/domain/areas';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useSchemaForm';
import { SelectField } from '../SelectField';

function searchStateOptions(query) {
  return searchStates(query).map(({ id, name }) => ({ value: id, title: name }));
}

export function StateField({ control }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(control, 'state');
  return (
    <SelectField
      label={t('profile.fields.state')}
      placeholder={t('profile.fields.statePlaceholder')}
      searchLabel={t('profile.fields.stateSearch')}
      searchOptions={searchStateOptions}
      value={value}
      valueLabel={getState(value)?.name}
      onChange={onChange}
      error={error}
    />
  );
}
