import { CARACAS_ZONES, listCoverageZones } from '@mapire/domain/catalogue';
import { useTranslation } from 'react-i18next';
import { defineCoverageQuery } from '../../../api/catalogue';
import { useLiveQuery } from '../../../hooks/useLiveQuery';

/** Returns the text that says where delivery reaches. Null while loading, or with no zone. */
export function useCoverageText() {
  const { t } = useTranslation();
  const { data: coverage } = useLiveQuery(defineCoverageQuery());
  const count = coverage === undefined ? 0 : listCoverageZones(coverage).length;

  if (count === 0) return null;
  return count === CARACAS_ZONES.length
    ? t('market.delivery.allZones')
    : t('market.delivery.someZones', { count });
}
