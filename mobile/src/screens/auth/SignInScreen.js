import { getContactKind, parseContact, requestOtpSchema } from '@mapire/domain/accounts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Icon } from '../../components/Icon';
import { OfflineBanner, ScreenFooter, ScrollContent } from '../../components/Screen';
import { FormTextField } from '../../components/TextField';
import { RADII, SPACING } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { useIsProviderAvailable } from '../../hooks/useCapabilities';
import { useOtpRequest } from '../../hooks/useOtpRequest';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { BrandHero } from './components/BrandHero';
import { EndedSessionNotice } from './components/EndedSessionNotice';
import { PrivacyLink } from './components/PrivacyLink';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isSmsAvailable = useIsProviderAvailable('smsOtpSender');
  const { control, handleSubmit, setError } = useSchemaForm(requestOtpSchema, { phoneOrEmail: '' });
  const contact = parseContact(useWatch({ control, name: 'phoneOrEmail' }));
  const otpRequest = useOtpRequest((params) => navigation.navigate('VerifyCode', params));

  const submitContact = handleSubmit(({ phoneOrEmail }) => {
    if (isSmsAvailable || getContactKind(phoneOrEmail) === 'email') otpRequest.run(phoneOrEmail);
    else setError('phoneOrEmail', { message: 'sms_unavailable' });
  });

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <ScrollContent contentStyle={styles.content} bounces={false}>
        <BrandHero />
        <View style={[styles.form, { backgroundColor: colors.surface }]}>
          <AppText variant="title" role="heading">
            {t('auth.signIn.title')}
          </AppText>
          <EndedSessionNotice />
          <OfflineBanner message={t('auth.offlineMessage')} />
          <FormTextField
            control={control}
            name="phoneOrEmail"
            label={t(isSmsAvailable ? 'auth.signIn.contactLabel' : 'auth.signIn.emailLabel')}
            placeholder={t(
              isSmsAvailable ? 'auth.signIn.contactPlaceholder' : 'auth.signIn.emailPlaceholder',
            )}
            hint={
              isSmsAvailable
                ? t('auth.signIn.hint', { context: contact && getContactKind(contact) })
                : t('errors.sms_unavailable')
            }
            trailing={contact && <Icon name="checkmark-circle" color="success" />}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitContact}
          />
        </View>
        <PrivacyLink style={styles.privacyLink} />
      </ScrollContent>
      <ScreenFooter style={styles.footer}>
        <ErrorBanner error={otpRequest.error} />
        <Button
          label={t('auth.signIn.submit')}
          isBusy={otpRequest.isPending}
          onPress={submitContact}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 0, padding: 0, paddingTop: 0 },
  form: {
    flexGrow: 1,
    gap: SPACING.lg,
    marginTop: -RADII.sheet,
    padding: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  privacyLink: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.xl, borderTopWidth: 0 },
});
