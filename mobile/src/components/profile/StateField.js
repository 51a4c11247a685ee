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
      label={t('auth.createProfile.state')}
      placeholder={t('auth.createProfile.statePlaceholder')}
      searchLabel={t('auth.createProfile.stateSearch')}
      searchOptions={searchStateOptions}
      value={value}
      valueLabel={getState(value)?.name}
      onChange={onChange}
      error={error}
    />
  );
}
