import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, RADII, SPACING } from '../constants/theme';
import { useColor } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

/** A tinted notice. `actions` is an array of `{ label, onPress }`. */
export function Banner({
  tone = 'primary',
  icon,
  title,
  message,
  actions = [],
  maxFontSizeMultiplier = MAX_FONT_SCALES.label,
  style,
}) {
  const backgroundColor = useColor(`${tone}Tint`);
  const hasLargeText = useHasLargeText();
  const textProps = { variant: 'label', color: tone, maxFontSizeMultiplier };
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View style={[styles.banner, { backgroundColor }, style]}>
      {!hasLargeText && <Icon name={icon} color={tone} />}
      <View style={styles.content}>
        <AppText
          {...textProps}
          weight="regular"
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {title && <AppText {...textProps} weight="bold">{`${title} `}</AppText>}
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
