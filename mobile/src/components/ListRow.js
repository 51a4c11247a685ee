import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 88;

function RowAction({ label }) {
  if (!label) return <Icon name="chevron-forward" size="sm" color="textSecondary" />;
  return (
    <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
      {label}
    </AppText>
  );
}

/**
 * A row for a RowGroup or a sheet. A pressable row ends in `trailing`, `actionLabel` or a chevron.
 * Large text hides the decorative `icon` or `leading`, and wraps a wide `trailing` to the next line.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  actionLabel,
  style,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, style]}>
      {!hasLargeText && (icon ? <IconTile icon={icon} tone={tone} /> : leading)}
      <View style={styles.content}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="rowTitle">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing ?? (props.onPress && <RowAction label={actionLabel} />)}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
