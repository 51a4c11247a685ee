import { formatContact, getContactKind, OTP_LENGTH } from '@mapire/domain/accounts';
import { getRefusal } from '@mapire/domain/errors';
import { useNavigation, useRoute } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useShowToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useOtpRequest } from '../../hooks/useOtpRequest';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { OtpField } from '../OtpField';
import { Screen, ScrollContent } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { TextButton } from '../TextButton';
import { ResendCodeButton } from './ResendCodeButton';

/**
 * The screen that takes a code. Its route's parameters are the result of `useOtpRequest`, and
 * `verifyCode({ phoneOrEmail, code, requestId })` does what the code is for.
 */
export function CodeVerification({ verifyCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contact, resendAt } = useRoute().params;
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  // One ID for every attempt lets the user repeat a correct code whose reply was lost.
  const [requestId] = useState(randomUUID);
  const context = getContactKind(contact);

  const verification = useAction(
    (digits) => verifyCode({ phoneOrEmail: contact, code: digits, requestId }),
    // After a connection failure the code stays, so that one tap repeats it.
    { onError: (error) => getRefusal(error) && setCode('') },
  );
  const otpRequest = useOtpRequest((params) => {
    navigation.setParams(params);
    setCode('');
    verification.reset();
    showToast({ message: t('auth.code.resent') });
  });

  function handleCodeChange(digits) {
    setCode(digits);
    if (digits.length === OTP_LENGTH) verification.run(digits);
  }

  // A connection failure says nothing about the code, so it does not mark the field.
  const isRefused = Boolean(getRefusal(verification.error));
  const footer = (
    <>
      {!isRefused && <ErrorBanner error={verification.error} />}
      <Button
        label={t('auth.code.submit')}
        isBusy={verification.isPending}
        isDisabled={code.length < OTP_LENGTH}
        onPress={() => verification.run(code)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader />} offlineMessage={t('auth.offlineMessage')} footer={footer}>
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
        <OtpField
          value={code}
          onChange={handleCodeChange}
          error={isRefused && verification.errorMessage}
        />
        <ResendCodeButton
          resendAt={resendAt}
          isBusy={otpRequest.isPending}
          onPress={() => otpRequest.run(contact)}
        />
        <ErrorBanner error={otpRequest.error} />
        <Banner
          tone="neutral"
          icon="shield-checkmark-outline"
          message={t('auth.code.expiryNote', { context })}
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
