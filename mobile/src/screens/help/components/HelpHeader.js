import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';

export function HelpHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      title={t('help.assistantName')}
      actions={
        <IconButton
          icon="list"
          label={t('help.faqTitle')}
          onPress={() => navigation.navigate('Faqs')}
        />
      }
    >
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t('help.assistantNote')}
      </AppText>
    </ScreenHeader>
  );
}
