import { Button, Stack, Title } from '@mantine/core';
import { getContactKind, requestOtpSchema } from '@mapire/domain/accounts';
import { getRefusal } from '@mapire/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { FormField } from '../../components/FormField.jsx';
import { useCallable } from '../../hooks/useCallable.js';
import { useIsProviderAvailable } from '../../hooks/useIsProviderAvailable.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { AuthLayout } from './AuthLayout.jsx';
import { CodeForm } from './CodeForm.jsx';

function ContactForm({ onCodeSent }) {
  const { t } = useTranslation();
  const isSmsAvailable = useIsProviderAvailable('smsOtpSender');
  const { control, handleSubmit, setError } = useSchemaForm(requestOtpSchema, { phoneOrEmail: '' });
  const otpRequest = useCallable('requestOtp', {
    onSettled(_result, error, { phoneOrEmail }) {
      // A code that was sent moments ago is still valid.
      if (!error || getRefusal(error)?.reason === 'otp_resend_too_soon') onCodeSent(phoneOrEmail);
    },
  });

  function submitContact(input) {
    if (isSmsAvailable || getContactKind(input.phoneOrEmail) === 'email') otpRequest.mutate(input);
    else setError('phoneOrEmail', { message: 'sms_unavailable' });
  }

  return (
    <Stack component="form" onSubmit={handleSubmit(submitContact)}>
      <Title>{t('auth.title')}</Title>
      <FormField
        control={control}
        name="phoneOrEmail"
        size="md"
        label={t('auth.contactLabel')}
        description={t('auth.contactHint')}
        placeholder={t('auth.contactPlaceholder')}
        autoComplete="username"
        autoFocus
      />
      <ErrorAlert error={otpRequest.error} />
      <Button type="submit" size="md" loading={otpRequest.isPending}>
        {t('auth.sendCode')}
      </Button>
    </Stack>
  );
}

export function SignInPage() {
  const [contact, setContact] = useState(null);
  return (
    <AuthLayout>
      {contact ? (
        <CodeForm contact={contact} onChangeContact={() => setContact(null)} />
      ) : (
        <ContactForm onCodeSent={setContact} />
      )}
    </AuthLayout>
  );
}
