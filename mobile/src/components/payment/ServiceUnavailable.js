import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

/** Replaces the form of a top-up or a bill when it has no provider or nothing on offer. */
export function ServiceUnavailable({ icon, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={t('payments.serviceUnavailable')}
      action={{ label: t('payments.understood'), onPress: navigation.goBack }}
    />
  );
}
