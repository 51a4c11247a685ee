import { useTranslation } from 'react-i18next';
import { RefusedItemBanner } from '../../../components/RefusedItemBanner';
import { useQueuedItems } from '../../../context/UserContext';

export function RefusedCourseWrites({ courseId }) {
  const { t } = useTranslation();
  const items = useQueuedItems(({ payload, refusal }) => refusal && payload.courseId === courseId);
  return items.map((item) => (
    <RefusedItemBanner key={item.id} item={item} title={t(`courses.refusedWrites.${item.kind}`)} />
  ));
}
