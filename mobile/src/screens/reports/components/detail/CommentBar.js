import { RefusalError } from '@mapire/domain/errors';
import { noteSchema } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldError } from '../../../../components/Field';
import { IconButton } from '../../../../components/IconButton';
import { MessageInput } from '../../../../components/MessageInput';
import { SPACING } from '../../../../constants/theme';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useSaveState, useStoreValue } from '../../../../context/StoreContext';
import { useWriteQueue } from '../../../../context/UserContext';
import { useAction } from '../../../../hooks/useAction';
import { buildCommentWrite } from '../../../../offline/writes/reportWrites';
import { reportFormsStore } from '../../../../stores/reportFormsStore';

export function CommentBar({ report, onSent }) {
  const { t } = useTranslation();
  const { haptics } = useDependencies().device;
  const writeQueue = useWriteQueue();
  const saveForms = useSaveState(reportFormsStore);
  const text = useStoreValue(reportFormsStore, (state) => state.commentDrafts[report.id] ?? '');

  // An undefined value is left out of the stored JSON.
  const saveText = (nextText) =>
    saveForms((state) => ({
      commentDrafts: { ...state.commentDrafts, [report.id]: nextText || undefined },
    }));

  const sending = useAction(async () => {
    const { data: note, error } = noteSchema.safeParse(text);
    if (error) throw new RefusalError(error.issues[0].message, 'note does not match noteSchema');
    await writeQueue.enqueueWrites([buildCommentWrite(report.id, note)]);
    haptics.playSendFeedback();
    Keyboard.dismiss();
    onSent();
    await saveText('');
  });

  return (
    <>
      <FieldError message={sending.errorMessage} />
      <View style={styles.bar}>
        <MessageInput
          label={t(
            report.lastNote
              ? 'reports.detail.replyPlaceholder'
              : 'reports.detail.commentPlaceholder',
          )}
          value={text}
          onChangeText={saveText}
        />
        <IconButton
          icon="send"
          label={t('reports.detail.sendComment')}
          color="onPrimary"
          fill="primary"
          isDisabled={text.trim() === ''}
          onPress={sending.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
