import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { TextButton } from '../../../components/TextButton';
import { SPACING } from '../../../constants/theme';

export function PrivacyLink({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.link, style]}>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('auth.privacyNote')}
      </AppText>
      <TextButton
        role="link"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', gap: SPACING.xs },
});
