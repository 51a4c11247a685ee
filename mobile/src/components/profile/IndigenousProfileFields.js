import { searchIndigenousPeoples } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../hooks/useSchemaForm';
import { RowGroup } from '../Card';
import { SelectField } from '../SelectField';
import { SwitchRow } from '../SwitchRow';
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
  const isIndigenous = useFormField(control, 'isIndigenous');
  const people = useFormField(control, 'indigenousPeople');

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="leaf"
          tone="success"
          title={t('auth.createProfile.indigenousTitle')}
          subtitle={t('auth.createProfile.indigenousHint')}
          value={isIndigenous.value}
          onChange={isIndigenous.onChange}
        />
      </RowGroup>
      {isIndigenous.value && (
        <>
          <SelectField
            label={t('auth.createProfile.people')}
            placeholder={t('auth.createProfile.peoplePlaceholder')}
            searchLabel={t('auth.createProfile.peopleSearch')}
            searchOptions={searchPeopleOptions}
            value={people.value}
            valueLabel={people.value}
            onChange={people.onChange}
            error={people.error}
          />
          <FormTextField
            control={control}
            name="community"
            label={t('auth.createProfile.community')}
            autoCapitalize="words"
            enterKeyHint="done"
          />
        </>
      )}
    </>
  );
}
