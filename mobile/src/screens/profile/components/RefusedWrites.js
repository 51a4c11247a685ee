import { useTranslation } from 'react-i18next';
import { RefusedItemBanner } from '../../../components/RefusedItemBanner';
import { useQueuedItems } from '../../../context/UserContext';

/** Lists the refused writes of `kind`: "feedback" or "userSettings". */
export function RefusedWrites({ kind }) {
  const { t } = useTranslation();
  return useQueuedItems((item) => item.kind === kind && item.refusal).map((item) => (
    <RefusedItemBanner key={item.id} item={item} title={t(`profile.refusedWrites.${kind}`)} />
  ));
}
