import { getParish, searchParishes } from '@mapire/domain/areas';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { SearchSheet } from '../../../../components/SearchSheet';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import { useProfile } from '../../../../hooks/useProfile';

function buildParishOption({ id, name, municipalityName, stateName, neighbourhood }) {
  return {
    value: id,
    title: neighbourhood ? `${name} (${neighbourhood})` : name,
    subtitle: `${municipalityName}, ${stateName}`,
  };
}

export function ParishRow({ parishId, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const { state: homeStateId } = useProfile();
  const { title, subtitle } = parishId
    ? buildParishOption(getParish(parishId))
    : {
        title: t('reportForm.location.chooseParish'),
        subtitle: t('reportForm.location.chooseParishHint'),
      };

  return (
    <>
      <ListRow
        icon="map"
        title={title}
        subtitle={subtitle}
        actionLabel={parishId && t('common.change')}
        aria-label={`${t('reportForm.location.parish')}: ${title}`}
        onPress={sheet.open}
      />
      <SearchSheet
        title={t('reportForm.location.parish')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        searchLabel={t('reportForm.location.parishSearch')}
        searchOptions={(query) => searchParishes(query, homeStateId).map(buildParishOption)}
        value={parishId}
        onChange={onChange}
      />
    </>
  );
}
