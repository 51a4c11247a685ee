import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

function RowAction({ label }) {
  if (!label) return <Icon name="chevron-forward" size="sm" color="textSecondary" />;
  return (
    <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
      {label}
    </AppText>
  );
}

/** A row for a RowGroup or a sheet. A pressable row ends in `trailing`, `actionLabel` or a chevron. */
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
  const Container = props.onPress ? Touchable : View;
  return (
    <Container {...props} style={[styles.row, style]}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (props.onPress && <RowAction label={actionLabel} />)}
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
  texts: { flex: 1 },
});
