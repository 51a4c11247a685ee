import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColor } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

/** A tinted notice. `actions` is an array of `{ label, onPress }`. */
export function Banner({ tone = 'primary', icon, title, message, actions = [], style }) {
  const backgroundColor = useColor(`${tone}Tint`);
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <AppText
          variant="label"
          weight="regular"
          color={tone}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {title && <AppText variant="label" weight="bold" color={tone}>{`${title} `}</AppText>}
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <TextButton key={label} label={label} onPress={onPress} color={tone} isUnderlined />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  content: { flex: 1, gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xl },
});
