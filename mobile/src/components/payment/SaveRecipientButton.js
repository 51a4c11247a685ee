import { formatAccountNumber, getRecipientId, nicknameFormSchema } from '@mapire/domain/payments';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { deleteRecipient, MAX_RECIPIENT_COUNT, saveRecipient } from '../../api/servicePayments';
import { SPACING } from '../../constants/theme';
import { useDependencies } from '../../context/DependenciesContext';
import { useUserId } from '../../context/UserContext';
import { useAction } from '../../hooks/useAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useSavedRecipients } from '../../hooks/useSavedRecipients';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { ErrorBanner } from '../ErrorBanner';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';

function DeleteRecipientButton({ recipient, nickname, onDeleted }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const confirmation = useDisclosure();
  return (
    <>
      <Button
        variant="plainDestructive"
        label={t('payments.recipient.delete')}
        onPress={confirmation.open}
      />
      <ConfirmSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        title={t('payments.recipient.deleteTitle', { nickname })}
        message={t('payments.recipient.deleteMessage')}
        confirmLabel={t('payments.recipient.confirmDelete')}
        onConfirm={() => deleteRecipient(backend, recipient).then(onDeleted)}
      />
    </>
  );
}

function NicknameForm({ recipient, savedNickname, onDone }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const form = useSchemaForm(nicknameFormSchema, { nickname: savedNickname ?? '' });
  const save = useAction((values) => saveRecipient(backend, { ...recipient, ...values }), {
    onSuccess: onDone,
  });
  const submitForm = form.handleSubmit(save.run);

  return (
    <>
      <FormTextField
        control={form.control}
        name="nickname"
        label={t('payments.recipient.nickname')}
        placeholder={t(`payments.recipient.example.${recipient.kind}`)}
        autoFocus={!savedNickname}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={save.error} />
      <Button label={t('payments.recipient.submit')} isBusy={save.isPending} onPress={submitForm} />
      {savedNickname && (
        <DeleteRecipientButton recipient={recipient} nickname={savedNickname} onDeleted={onDone} />
      )}
    </>
  );
}

/** Saves a number or a contract under a nickname, or edits it. `isCompact` fits a field's end. */
export function SaveRecipientButton({ kind, providerId, accountNumber, isCompact = false }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const recipient = { userId: useUserId(), kind, providerId, accountNumber };
  const savedRecipients = useSavedRecipients(kind).data;
  if (!savedRecipients) return null;

  const nickname = savedRecipients.find(({ id }) => id === getRecipientId(recipient))?.nickname;
  const isListFull = !nickname && savedRecipients.length >= MAX_RECIPIENT_COUNT;
  const labelKey = nickname ? 'payments.recipient.edit' : `payments.recipient.save.${kind}`;
  const buttonProps = {
    icon: nickname ? 'bookmark' : 'bookmark-outline',
    label: t(labelKey, { nickname }),
    onPress: sheet.open,
  };

  return (
    <>
      {isCompact ? (
        <IconButton {...buttonProps} color="primary" style={styles.compactButton} />
      ) : (
        <Button {...buttonProps} variant="plain" />
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={formatAccountNumber(kind, accountNumber)}
      >
        {isListFull ? (
          <Banner
            icon="information-circle-outline"
            message={t('payments.recipient.listFull', { maxCount: MAX_RECIPIENT_COUNT })}
          />
        ) : (
          <NicknameForm recipient={recipient} savedNickname={nickname} onDone={sheet.close} />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  compactButton: { marginRight: -SPACING.md },
});
