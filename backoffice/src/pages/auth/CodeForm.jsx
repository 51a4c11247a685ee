import { Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { extractOtpDigits, formatContact, OTP_LENGTH } from '@mapire/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInWithToken } from '../../api/accounts.js';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { useCallable } from '../../hooks/useCallable.js';
import { useDependencies } from '../../hooks/useDependencies.js';

export function CodeForm({ contact, onChangeContact }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const [code, setCode] = useState('');
  const verification = useCallable('verifyOtp', {
    onSuccess: ({ token }) => signInWithToken(backend, token),
  });
  const otpRequest = useCallable('requestOtp', {
    onMutate: verification.reset,
    onSuccess: () => notifications.show({ message: t('auth.resent') }),
  });

  function submitCode(event) {
    event.preventDefault();
    verification.mutate({ phoneOrEmail: contact, code });
  }

  return (
    <Stack component="form" onSubmit={submitCode}>
      <Title fz={22}>{t('auth.codeTitle')}</Title>
      <Text size="sm" c="dimmed">
        {t('auth.codeSentTo', { contact: formatContact(contact) })}
      </Text>
      <TextInput
        size="md"
        label={t('auth.codeLabel')}
        value={code}
        onChange={(event) => setCode(extractOtpDigits(event.target.value))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorAlert error={verification.error ?? otpRequest.error} />
      <Button
        type="submit"
        size="md"
        loading={verification.isPending}
        disabled={code.length < OTP_LENGTH}
      >
        {t('auth.submit')}
      </Button>
      <Group justify="space-between">
        <Button variant="subtle" onClick={onChangeContact}>
          {t('auth.changeContact')}
        </Button>
        <Button
          variant="subtle"
          loading={otpRequest.isPending}
          onClick={() => otpRequest.mutate({ phoneOrEmail: contact })}
        >
          {t('auth.resend')}
        </Button>
      </Group>
    </Stack>
  );
}
