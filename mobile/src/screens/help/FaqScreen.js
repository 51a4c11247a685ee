import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FaqList } from './components/FaqList';

export function FaqScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('help.faqTitle')} />}
      offlineMessage={t('help.offlineMessage')}
    >
      <ScrollContent>
        <FaqList />
      </ScrollContent>
    </Screen>
  );
}
