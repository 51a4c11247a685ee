import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { RADII, SPACING } from '../../../constants/theme';
import { useColors } from '../../../context/ThemeContext';
import { FaqAnswer } from './FaqAnswer';
import { ReportAnswer } from './ReportAnswer';

function ReplyBubble({ style, ...props }) {
  return <Card {...props} style={[styles.reply, style]} />;
}

function Reply({ faq, courtesy, report, reportNumber }) {
  const { t } = useTranslation();
  const isAboutReport = Boolean(report ?? reportNumber);
  // The report itself answers a status question better than the general text.
  const isFaqShown = faq && !(isAboutReport && faq.id === 'report_status');

  return (
    <>
      {isAboutReport && (
        <ReplyBubble>
          <ReportAnswer report={report} reportNumber={reportNumber} />
        </ReplyBubble>
      )}
      {isFaqShown && (
        <ReplyBubble>
          <AppText weight="bold">{faq.question}</AppText>
          <FaqAnswer faq={faq} />
        </ReplyBubble>
      )}
      {!faq && !isAboutReport && (
        <ReplyBubble>
          <AppText>{t(courtesy ? `help.courtesies.${courtesy}` : 'help.declined')}</AppText>
        </ReplyBubble>
      )}
    </>
  );
}

/** A question and its reply. Without `reply` it shows that the assistant is searching. */
export const Exchange = memo(function Exchange({ question, reply }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.bubbles}>
      <View style={[styles.question, { backgroundColor: colors.primary }]}>
        <AppText color="onPrimary">{question}</AppText>
      </View>
      <View aria-live="polite" style={styles.bubbles}>
        {reply ? (
          <Reply {...reply} />
        ) : (
          <ReplyBubble style={styles.searching}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText color="textSecondary" style={styles.searchingText}>
              {t('help.searching')}
            </AppText>
          </ReplyBubble>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bubbles: { gap: SPACING.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderBottomRightRadius: SPACING.xs,
  },
  reply: {
    gap: SPACING.sm,
    marginRight: SPACING.xl,
    padding: SPACING.md,
    borderBottomLeftRadius: SPACING.xs,
  },
  searching: { alignSelf: 'flex-start', flexDirection: 'row', alignItems: 'center' },
  searchingText: { flexShrink: 1 },
});
