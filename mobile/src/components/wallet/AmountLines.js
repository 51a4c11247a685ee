import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';

/** The amounts that end a ListRow. The first of `lines` is the main one, and takes `color`. */
export function AmountLines({ lines: [mainLine, ...otherLines], color }) {
  return (
    <View style={styles.lines}>
      <AppText weight="semibold" color={color} isNumeric>
        {mainLine}
      </AppText>
      {otherLines.map((line) => (
        <AppText key={line} variant="caption" color="textSecondary" isNumeric>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1, marginLeft: 'auto', alignItems: 'flex-end' },
});
