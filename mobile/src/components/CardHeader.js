import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { IconTile } from './IconTile';

/** An icon tile, a title with its status `badge` (the props of a Badge), and a subtitle. */
export function CardHeader({
  icon,
  tone,
  iconSize,
  title,
  titleVariant = 'rowTitle',
  subtitle,
  badge,
}) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header}>
      {!hasLargeText && <IconTile icon={icon} tone={tone} size={iconSize} />}
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant={titleVariant}>{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <Badge {...badge} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexShrink: 1 },
});
