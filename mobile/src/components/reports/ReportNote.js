import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import { useColor } from '../../context/ThemeContext';
import { AppText } from '../AppText';

/** An operator's note, or with `isOwn` the user's comment. */
export function ReportNote({ heading, text, isOwn = false }) {
  const backgroundColor = useColor(isOwn ? 'primaryTint' : 'surfaceMuted');
  return (
    <View style={[styles.note, { backgroundColor }]}>
      <AppText variant="caption" weight="semibold" color="textSecondary">
        {heading}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADII.input },
});
