import { searchCoverageZones } from '@mapire/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { IconText } from '../../../components/IconText';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';

const MAX_MATCH_COUNT = 4;

/** Finds a covered zone by the name that people use, and calls `onSelect(zone, neighbourhood)`. */
export function ZoneSearch({ coverage, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const matches = hasQuery ? searchCoverageZones(coverage, query).slice(0, MAX_MATCH_COUNT) : [];

  function selectMatch({ id, neighbourhood }) {
    setQuery('');
    onSelect(id, neighbourhood);
  }

  return (
    <>
      <SearchField label={t('checkout.address.search')} value={query} onChangeText={setQuery} />
      {matches.length > 0 && (
        <RowGroup>
          {matches.map((match) => (
            <ListRow
              key={match.id}
              title={match.neighbourhood ?? match.name}
              subtitle={t('checkout.address.parish', { replace: match })}
              onPress={() => selectMatch(match)}
            />
          ))}
        </RowGroup>
      )}
      {hasQuery && matches.length === 0 && (
        <IconText icon="information-circle-outline" aria-live="polite">
          {t('checkout.address.noMatches')}
        </IconText>
      )}
    </>
  );
}
