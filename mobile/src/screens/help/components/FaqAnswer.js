import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../constants/theme';
import { AnswerLink } from './AnswerLink';

const BULLET = '•';

/** A line of an answer. A list item wraps beside its bullet, not under it. */
function Paragraph({ text }) {
  if (!text.startsWith(BULLET)) return <AppText selectable>{text}</AppText>;
  return (
    <View style={styles.listItem}>
      <AppText weight="bold" color="primary">
        {BULLET}
      </AppText>
      <AppText selectable style={styles.itemText}>
        {text.slice(BULLET.length).trim()}
      </AppText>
    </View>
  );
}

export function FaqAnswer({ faq }) {
  return (
    <>
      {faq.answer.split('\n').map((text) => (
        <Paragraph key={text} text={text} />
      ))}
      {faq.links.map((link) => (
        <AnswerLink key={link.label} {...link} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  listItem: { flexDirection: 'row', gap: SPACING.sm },
  itemText: { flexShrink: 1 },
});
