import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, RADII, SPACING } from '../constants/theme';
import { Button } from './Button';

export function FloatingButton(props) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
