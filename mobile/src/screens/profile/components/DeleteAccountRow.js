import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="trash"
      tone="error"
      title={t('profile.deletion.title')}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
