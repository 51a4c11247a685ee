import { QUESTION_MAX_LENGTH } from '@mapire/domain/help';
import { sanitizeLine } from '@mapire/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { MessageInput } from '../../../components/MessageInput';
import { Sheet } from '../../../components/Sheet';
import { SPACING } from '../../../constants/theme';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { PromptChip } from './PromptChip';
import { ReportPicker } from './ReportPicker';

export function QuestionBar({ isBusy, onAsk }) {
  const { t } = useTranslation();
  const reportSheet = useDisclosure();
  const [text, setText] = useState('');
  const question = sanitizeLine(text);
  const canSend = question !== '' && !isBusy;

  function sendQuestion() {
    if (!canSend) return;
    onAsk(question);
    setText('');
    // An answer does not fit above the keyboard of a small phone.
    Keyboard.dismiss();
  }

  function insertReportNumber({ number }) {
    const suffix = ` ${number}`;
    setText(
      question
        ? question.slice(0, QUESTION_MAX_LENGTH - suffix.length) + suffix
        : t('help.report.question', { number }),
    );
    reportSheet.close();
  }

  return (
    <View style={styles.bar}>
      <PromptChip
        icon="megaphone-outline"
        label={t('help.report.shortcut')}
        onPress={reportSheet.open}
      />
      <View style={styles.inputRow}>
        <MessageInput
          label={t('help.placeholder')}
          value={text}
          onChangeText={setText}
          maxLength={QUESTION_MAX_LENGTH}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={sendQuestion}
        />
        <IconButton
          icon="send"
          label={t('help.send')}
          color="onPrimary"
          fill="primary"
          isDisabled={!canSend}
          onPress={sendQuestion}
        />
      </View>
      <Sheet
        title={t('help.report.pickerTitle')}
        isOpen={reportSheet.isOpen}
        onClose={reportSheet.close}
      >
        <ReportPicker onSelect={insertReportNumber} onClose={reportSheet.close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chip's touch target brings its own padding.
  bar: { gap: SPACING.xxs, marginTop: -SPACING.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
