import { detectOperator } from '@mapire/domain/topups';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/ChipGroup';
import { useProfile } from '../../../hooks/useProfile';
import { useSavedRecipients } from '../../../hooks/useSavedRecipients';

/** The user's own number and the saved ones. */
export function RecipientChips({ phoneNumber, operatorId, onSelect }) {
  const { t } = useTranslation();
  const { phone } = useProfile();
  const savedRecipients = useSavedRecipients('topup').data ?? [];

  const recipients = [...savedRecipients];
  if (phone && !savedRecipients.some(({ accountNumber }) => accountNumber === phone)) {
    const nickname = t('topups.ownNumber');
    recipients.unshift({
      id: 'own',
      nickname,
      accountNumber: phone,
      providerId: detectOperator(phone),
    });
  }
  const selectedRecipient = recipients.find(
    ({ accountNumber, providerId }) => accountNumber === phoneNumber && providerId === operatorId,
  );

  return (
    <ChipGroup
      isScrollable
      label={t('topups.savedNumbers')}
      options={recipients.map(({ id, nickname }) => ({ value: id, label: nickname }))}
      value={selectedRecipient?.id}
      onChange={(recipientId) => onSelect(recipients.find(({ id }) => id === recipientId))}
    />
  );
}
