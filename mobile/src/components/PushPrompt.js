import { useTranslation } from 'react-i18next';
import { useIsProviderAvailable } from '../hooks/useCapabilities';
import { usePushPermission } from '../hooks/usePushPermission';
import { Banner } from './Banner';

/** Offers the push permission while it is not granted. `message` says what a push would announce. */
export function PushPrompt({ message }) {
  const { t } = useTranslation();
  const isPushAvailable = useIsProviderAvailable('pushGateway');
  const { isGranted, requestPermission } = usePushPermission();
  if (!isPushAvailable || isGranted !== false) return null;

  return (
    <Banner
      icon="notifications-outline"
      message={message}
      actions={[{ label: t('inbox.enablePush'), onPress: requestPermission }]}
    />
  );
}
