import { Button, Group, Stack, Text, TextInput, Title } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { extractOtpDigits, formatContact, OTP_LENGTH } from '@mapire/domain/accounts';
import { getRefusal, translateError } from '@mapire/domain/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signInWithToken } from '../../api/accounts.js';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { useCallable } from '../../hooks/useCallable.js';
import { useDependencies } from '../../hooks/useDependencies.js';

const CODE_INPUT_STYLE = { fontSize: 24, fontWeight: 700, letterSpacing: 12, textAlign: 'center' };

export function CodeForm({ contact, onChangeContact }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const [code, setCode] = useState('');
  const verification = useCallable('verifyOtp', {
    onSuccess: ({ token }) => signInWithToken(backend, token),
    // After a connection failure the code stays, so that one click repeats it.
    onError: (error) => getRefusal(error) && setCode(''),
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
      <Title>{t('auth.codeTitle')}</Title>
      <Text size="sm" c="dimmed">
        {t('auth.codeSentTo', { contact: formatContact(contact) })}
      </Text>
      <TextInput
        size="lg"
        styles={{ input: CODE_INPUT_STYLE }}
        aria-label={t('auth.codeLabel')}
        placeholder={'•'.repeat(OTP_LENGTH)}
        error={verification.error && translateError(t, verification.error)}
        errorProps={{ role: 'alert', fz: 'sm' }}
        value={code}
        onChange={(event) => setCode(extractOtpDigits(event.target.value))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <ErrorAlert error={otpRequest.error} />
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
