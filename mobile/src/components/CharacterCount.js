import { formatInteger } from '@mapire/domain/formats';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The length of `text` against `maxLength`, in the error colour once it is over. */
export function CharacterCount({ text, maxLength }) {
  const color = text.length > maxLength ? 'error' : 'textSecondary';
  return (
    <AppText variant="caption" color={color} isNumeric style={styles.count}>
      {`${formatInteger(text.length)} / ${formatInteger(maxLength)}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: { textAlign: 'right' },
});
