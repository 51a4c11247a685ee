import { summarizeMessage } from '@mapire/domain/chat';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../constants/theme';

/** The short form of a message, for a list row or a quote. */
export function MessageSummary({ message, color = 'textSecondary', ...textProps }) {
  const { icon, text } = summarizeMessage(message);
  return (
    <View style={styles.summary}>
      {icon && <Icon name={icon} size="xs" color={color} />}
      <AppText color={color} numberOfLines={1} style={styles.text} {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
