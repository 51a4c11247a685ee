import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';

export function ConfirmingBanner({ title, message, isChecking, onCheck }) {
  const { t } = useTranslation();
  const label = t(isChecking ? 'payments.confirming.checking' : 'payments.confirming.check');
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={title}
      message={message}
      actions={[{ label, onPress: onCheck }]}
    />
  );
}
