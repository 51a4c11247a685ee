import { listReportCategories } from '@mapire/domain/reports';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { SIZES } from '../../../../constants/theme';
import { useProfile } from '../../../../hooks/useProfile';

/** The categories that the user may report under. Each expands to its subcategories. */
export function CategoryList({ onSelected }) {
  const { setValue, getValues, clearErrors } = useFormContext();
  const categories = listReportCategories(useProfile());
  const [expandedId, setExpandedId] = useState(() => getValues('category'));

  function selectSubcategory(category, subcategory) {
    if (subcategory.id !== getValues('subcategory')) setValue('problemType', null);
    setValue('category', category.id);
    setValue('subcategory', subcategory.id);
    clearErrors();
    onSelected?.();
  }

  return categories.map((category) => {
    const isExpanded = category.id === expandedId;
    return (
      <RowGroup key={category.id}>
        <ListRow
          icon={category.icon}
          tone={category.tone}
          title={category.label}
          subtitle={category.summary}
          aria-label={category.label}
          aria-expanded={isExpanded}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size="sm"
              color="textSecondary"
            />
          }
          onPress={() => setExpandedId(isExpanded ? null : category.id)}
        />
        {isExpanded &&
          category.subcategories.map((subcategory) => (
            <ListRow
              key={subcategory.id}
              leading={
                <Icon
                  name={subcategory.icon}
                  color={subcategory.tone}
                  style={styles.subcategoryIcon}
                />
              }
              title={subcategory.label}
              aria-label={subcategory.label}
              onPress={() => selectSubcategory(category, subcategory)}
            />
          ))}
      </RowGroup>
    );
  });
}

const styles = StyleSheet.create({
  subcategoryIcon: { width: SIZES.iconTile, textAlign: 'center' },
});
