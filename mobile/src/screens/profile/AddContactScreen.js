import { createNewContactSchema, formatContact } from '@mapire/domain/accounts';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { FormTextField } from '../../components/TextField';
import { useIsProviderAvailable } from '../../hooks/useCapabilities';
import { useOtpRequest } from '../../hooks/useOtpRequest';
import { useProfile } from '../../hooks/useProfile';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const INPUT_PROPS_BY_KIND = {
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
};

/** Adds or replaces the contact of `route.params.contactKind`: "phone" or "email". */
export function AddContactScreen({ navigation, route }) {
  const { contactKind } = route.params;
  const { t } = useTranslation();
  const currentContact = useProfile()[contactKind];
  const canSendCode = useIsProviderAvailable('smsOtpSender') || contactKind === 'email';
  const otpRequest = useOtpRequest((params) => navigation.navigate('VerifyContact', params));
  const form = useSchemaForm(createNewContactSchema(contactKind, currentContact), { contact: '' });
  const submitContact = form.handleSubmit(({ contact }) => otpRequest.run(contact));

  const getText = (key) =>
    t(`profile.contact.${contactKind}.${key}`, { context: currentContact && 'replacing' });

  const footer = canSendCode && (
    <>
      <ErrorBanner error={otpRequest.error} />
      <Button
        label={t('auth.signIn.submit')}
        isBusy={otpRequest.isPending}
        onPress={submitContact}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={getText('title')} />}
      offlineMessage={t('auth.offlineMessage')}
      footer={footer}
    >
      <ScrollContent>
        {currentContact && (
          <RowGroup>
            <ListRow
              icon="checkmark-circle"
              tone="success"
              title={formatContact(currentContact)}
              subtitle={t('profile.contact.verified')}
            />
          </RowGroup>
        )}
        {canSendCode ? (
          <>
            <AppText color="textSecondary">{getText('introduction')}</AppText>
            <FormTextField
              control={form.control}
              name="contact"
              label={getText('label')}
              placeholder={getText('placeholder')}
              hint={t('auth.signIn.hint', { context: contactKind })}
              enterKeyHint="send"
              onSubmitEditing={submitContact}
              {...INPUT_PROPS_BY_KIND[contactKind]}
            />
          </>
        ) : (
          <Banner
            tone="neutral"
            icon="information-circle-outline"
            message={t('profile.contact.smsUnavailable')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
