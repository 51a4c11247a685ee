import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { useIsProviderAvailable } from '../../../hooks/useCapabilities';
import { usePushPermission } from '../../../hooks/usePushPermission';

export function PushPrompt() {
  const { t } = useTranslation();
  const isPushAvailable = useIsProviderAvailable('pushGateway');
  const { isGranted, requestPermission } = usePushPermission();
  if (!isPushAvailable || isGranted !== false) return null;

  return (
    <Banner
      icon="notifications-outline"
      message={t('reports.confirmation.pushPrompt')}
      actions={[{ label: t('reports.confirmation.enablePush'), onPress: requestPermission }]}
    />
  );
}
