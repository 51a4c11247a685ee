import { getParish } from '@mapire/domain/areas';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { buildParishOption, ParishSheet } from '../../../../components/reports/ParishSheet';
import { useDisclosure } from '../../../../hooks/useDisclosure';

export function ParishRow({ parishId, onChange }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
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
      <ParishSheet sheet={sheet} parishId={parishId} onChange={onChange} />
    </>
  );
}
