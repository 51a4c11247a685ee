import { translateRefusal } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { useWriteQueue } from '../context/UserContext';
import { Banner } from './Banner';

/** Shows why a queued `item` was refused, and offers to retry or discard it. */
export function RefusedItemBanner({ item, title }) {
  const { t } = useTranslation();
  const writeQueue = useWriteQueue();
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={title}
      message={translateRefusal(t, item.refusal)}
      actions={[
        { label: t('common.retry'), onPress: () => writeQueue.retryItem(item.id) },
        { label: t('common.discard'), onPress: () => writeQueue.discardItem(item.id) },
      ]}
    />
  );
}
