import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress`, the whole card is one button. */
export function Card({ style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

export function Divider() {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

/** A card of edge-to-edge rows with a divider between them. */
export function RowGroup({ children }) {
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
  rowGroup: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { height: 1 },
});
