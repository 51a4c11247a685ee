import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { MAX_FONT_SCALES } from '../../../constants/theme';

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
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
        {t('help.assistantNote')}
      </AppText>
    </ScreenHeader>
  );
}
