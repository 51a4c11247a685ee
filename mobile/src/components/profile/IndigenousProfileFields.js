import { searchIndigenousPeoples } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useSchemaForm';
import { SelectField } from '../SelectField';
import { FormTextField } from '../TextField';

function searchPeopleOptions(query) {
  return searchIndigenousPeoples(query).map(({ name, aliases }) => ({
    value: name,
    title: name,
    subtitle: aliases,
  }));
}

export function IndigenousProfileFields({ control }) {
  const { t } = useTranslation();
  const people = useFormField(control, 'indigenousPeople');

  return (
    <>
      <SelectField
        label={t('profile.fields.people')}
        placeholder={t('profile.fields.peoplePlaceholder')}
        searchLabel={t('profile.fields.peopleSearch')}
        searchOptions={searchPeopleOptions}
        value={people.value}
        valueLabel={people.value}
        onChange={people.onChange}
        error={people.error}
      />
      <FormTextField
        control={control}
        name="community"
        label={t('profile.fields.community')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </>
  );
}
