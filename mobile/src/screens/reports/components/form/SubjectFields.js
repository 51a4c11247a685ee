import { getCategory, getSubcategory } from '@mapire/domain/reports';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/Card';
import { ChipGroup } from '../../../../components/ChipGroup';
import { Field } from '../../../../components/Field';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useFormField } from '../../../../hooks/useSchemaForm';
import { CategoryList } from './CategoryList';

/** The chosen subcategory, and its problem types when it has any. */
export function SubjectFields({ subject, isAllowed }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { value, onChange, error } = useFormField(useFormContext().control, 'problemType');
  const { icon, tone, label, problemTypes } = getSubcategory(subject);

  return (
    <Field error={isAllowed ? error : t('reportForm.subjectNotAllowed')}>
      <RowGroup>
        <ListRow
          icon={icon}
          tone={tone}
          title={label}
          subtitle={getCategory(subject).label}
          actionLabel={t('common.change')}
          aria-label={t('reportForm.changeSubject', { subject: label })}
          onPress={sheet.open}
        />
      </RowGroup>
      {problemTypes.length > 0 && (
        <ChipGroup
          label={t('reportForm.problemType')}
          options={problemTypes.map((type) => ({ value: type.id, label: type.label }))}
          value={value}
          onChange={onChange}
        />
      )}
      <Sheet title={t('reportForm.chooseSubject')} isOpen={sheet.isOpen} onClose={sheet.close}>
        <CategoryList onSelected={sheet.close} />
      </Sheet>
    </Field>
  );
}
