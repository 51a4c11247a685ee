import { searchParishes } from '@mapire/domain/areas';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { SearchSheet } from '../SearchSheet';

export function buildParishOption({ id, name, municipalityName, stateName, town, neighbourhood }) {
  const locality = neighbourhood ?? town;
  return {
    value: id,
    title: locality ? `${name} (${locality})` : name,
    subtitle: `${municipalityName}, ${stateName}`,
  };
}

/** Picks a parish, those of the user's state first. `sheet` comes from `useDisclosure`. */
export function ParishSheet({ sheet, parishId, onChange }) {
  const { t } = useTranslation();
  const { state: homeStateId } = useProfile();
  return (
    <SearchSheet
      title={t('reportForm.location.parish')}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      searchLabel={t('reportForm.location.parishSearch')}
      searchOptions={(query) => searchParishes(query, homeStateId).map(buildParishOption)}
      value={parishId}
      onChange={onChange}
    />
  );
}
