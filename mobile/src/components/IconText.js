import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A caption that starts with an icon. */
export function IconText({ icon, color = 'textSecondary', style, ...textProps }) {
  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="caption" color={color} style={styles.text} {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
