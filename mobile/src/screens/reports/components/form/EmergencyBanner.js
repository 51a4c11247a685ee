import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner';
import { useDependencies } from '../../../../context/DependenciesContext';

export function EmergencyBanner() {
  const { t } = useTranslation();
  const { device, reportError } = useDependencies();
  const callEmergencyNumber = () => device.systemApps.openUrl('tel:911').catch(reportError);

  return (
    <Banner
      tone="error"
      icon="call"
      title={t('reportForm.urgent.title')}
      message={t('reportForm.urgent.message')}
      actions={[{ label: t('reportForm.urgent.call'), onPress: callEmergencyNumber }]}
    />
  );
}
