import { SECOND_MS } from '@mapire/domain/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** A countdown until `resendAt`, and then the button. */
export function ResendCodeButton({ resendAt, isBusy, onPress }) {
  const { t } = useTranslation();
  const seconds = Math.ceil((resendAt - useNow(SECOND_MS)) / SECOND_MS);

  if (seconds > 0) {
    return (
      <AppText color="textSecondary" isCentered isNumeric>
        {t('auth.code.resendCountdown', { seconds })}
      </AppText>
    );
  }
  return (
    <Button variant="secondary" label={t('auth.code.resend')} isBusy={isBusy} onPress={onPress} />
  );
}
