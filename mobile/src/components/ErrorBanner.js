import { getRefusal, translateError } from '@mapire/domain/errors';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../context/DependenciesContext';
import { Banner } from './Banner';

/** Shows a thrown `error`, with a link to Settings when a device permission was denied. */
export function ErrorBanner({ error, tone = 'error' }) {
  const { t } = useTranslation();
  const { systemApps } = useDependencies().device;
  if (!error) return null;

  const isDevicePermissionDenied = getRefusal(error)?.reason.endsWith('_permission_denied');
  const actions = isDevicePermissionDenied
    ? [{ label: t('common.openSettings'), onPress: systemApps.openSettings }]
    : [];
  return (
    <Banner
      tone={tone}
      icon="alert-circle-outline"
      message={translateError(t, error)}
      actions={actions}
    />
  );
}
