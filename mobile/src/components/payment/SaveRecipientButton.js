import { formatAccountNumber, getRecipientId, nicknameFormSchema } from '@mapire/domain/payments';
import { useState } from 'react';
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
import { ConfirmPanel } from '../ConfirmSheet';
import { ErrorBanner } from '../ErrorBanner';
import { IconButton } from '../IconButton';
import { SheetModal, SheetPanel } from '../Sheet';
import { FormTextField } from '../TextField';

function NicknameForm({ recipient, savedNickname, onDone, onDelete }) {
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
        <Button
          variant="plainDestructive"
          label={t('payments.recipient.delete')}
          onPress={onDelete}
        />
      )}
    </>
  );
}

function RecipientSheet({ recipient, nickname, isListFull, onClose }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const [nicknameToDelete, setNicknameToDelete] = useState(null);

  return (
    <SheetModal onClose={onClose}>
      {nicknameToDelete ? (
        <ConfirmPanel
          onClose={() => setNicknameToDelete(null)}
          title={t('payments.recipient.deleteTitle', { nickname: nicknameToDelete })}
          message={t('payments.recipient.deleteMessage')}
          confirmLabel={t('payments.recipient.confirmDelete')}
          onConfirm={() => deleteRecipient(backend, recipient).then(onClose)}
        />
      ) : (
        <SheetPanel
          onClose={onClose}
          title={formatAccountNumber(recipient.kind, recipient.accountNumber)}
        >
          {isListFull ? (
            <Banner
              icon="information-circle-outline"
              message={t('payments.recipient.listFull', { maxCount: MAX_RECIPIENT_COUNT })}
            />
          ) : (
            <NicknameForm
              recipient={recipient}
              savedNickname={nickname}
              onDone={onClose}
              onDelete={() => setNicknameToDelete(nickname)}
            />
          )}
        </SheetPanel>
      )}
    </SheetModal>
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
      {sheet.isOpen && (
        <RecipientSheet
          recipient={recipient}
          nickname={nickname}
          isListFull={isListFull}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactButton: { marginRight: -SPACING.md },
});
