import { formatContact, getContactKind, OTP_LENGTH } from '@mapire/domain/accounts';
import { getRefusal } from '@mapire/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { OtpField } from '../../components/OtpField';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextButton } from '../../components/TextButton';
import { SPACING } from '../../constants/theme';
import { useShowToast } from '../../context/ToastContext';
import { ResendCodeButton } from './components/ResendCodeButton';
import { useOtpRequest } from './hooks/useOtpRequest';
import { useOtpSignIn } from './hooks/useOtpSignIn';

export function VerifyCodeScreen({ navigation, route }) {
  const { contact, resendAt } = route.params;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const context = getContactKind(contact);

  // After a connection failure the code stays, so that one tap repeats it.
  const signIn = useOtpSignIn(contact, { onError: (error) => getRefusal(error) && setCode('') });
  const otpRequest = useOtpRequest((params) => {
    navigation.setParams(params);
    signIn.reset();
    showToast({ message: t('auth.code.resent') });
  });

  function handleCodeChange(digits) {
    setCode(digits);
    if (digits.length === OTP_LENGTH) signIn.run(digits);
  }

  return (
    <Screen
      header={<ScreenHeader />}
      offlineMessage={t('auth.offlineMessage')}
      footer={
        <Button
          label={t('auth.code.submit')}
          isBusy={signIn.isPending}
          isDisabled={code.length < OTP_LENGTH}
          onPress={() => signIn.run(code)}
        />
      }
    >
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.introduction}>
          <AppText variant="title" role="heading">
            {t('auth.code.title')}
          </AppText>
          <AppText color="textSecondary">
            {t('auth.code.sentTo', { context })}{' '}
            <AppText weight="semibold">{formatContact(contact)}</AppText>
          </AppText>
          <TextButton
            label={t('auth.code.change', { context })}
            onPress={navigation.goBack}
            style={styles.changeContact}
          />
        </View>
        <OtpField value={code} onChange={handleCodeChange} error={signIn.errorMessage} />
        <ResendCodeButton
          resendAt={resendAt}
          isBusy={otpRequest.isPending}
          onPress={() => otpRequest.run(contact)}
        />
        <ErrorBanner error={otpRequest.error} />
        <Banner
          tone="neutral"
          icon="shield-checkmark-outline"
          message={t('auth.code.expiryNote')}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  introduction: { gap: SPACING.sm },
  changeContact: { alignSelf: 'flex-start' },
});
