import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Divider } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

function SearchableOptions({ searchLabel, searchOptions, value, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const listRef = useRef(null);

  function changeQuery(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderOption = ({ item: option }) => (
    <ListRow
      role="radio"
      aria-checked={option.value === value}
      title={option.title}
      subtitle={option.subtitle}
      trailing={option.value === value && <Icon name="checkmark-circle" color="primary" />}
      onPress={() => onSelect(option.value)}
    />
  );

  return (
    <>
      <SearchField
        label={searchLabel}
        value={query}
        onChangeText={changeQuery}
        style={styles.search}
      />
      <FlashList
        ref={listRef}
        data={searchOptions(query)}
        keyExtractor={(option) => option.value}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.noMatches}>
            {t('common.noMatches', { query })}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Picks one value. `searchOptions(query)` returns `{ value, title, subtitle? }` objects. */
export function SearchSheet({ title, isOpen, onClose, onChange, ...optionProps }) {
  function handleSelect(value) {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} isFullHeight>
      <SearchableOptions {...optionProps} onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  noMatches: { padding: SPACING.xl },
});
