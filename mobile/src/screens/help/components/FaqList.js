import { FAQ_SECTIONS } from '@mapire/domain/help';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../constants/theme';
import { FaqAnswer } from './FaqAnswer';

function FaqRow({ faq }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={faq.question}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'remove' : 'add'} color="primary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.answer}>
          <FaqAnswer faq={faq} />
        </View>
      )}
    </>
  );
}

/** Every FAQ, from the app's own bundle, so it needs no connection. */
export function FaqList() {
  return FAQ_SECTIONS.map(({ title, faqs }) => (
    <Section key={title} title={title}>
      <RowGroup>
        {faqs.map((faq) => (
          <FaqRow key={faq.id} faq={faq} />
        ))}
      </RowGroup>
    </Section>
  ));
}

const styles = StyleSheet.create({
  answer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
