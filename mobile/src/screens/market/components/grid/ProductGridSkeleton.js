import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Skeleton, SkeletonBlock } from '../../../../components/Skeleton';
import { SIZES, SPACING } from '../../../../constants/theme';

function CardRow({ columnCount }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock height={2 * SIZES.control} />
          <SkeletonBlock width="90%" />
          <SkeletonBlock width="70%" height={SPACING.lg} />
          <SkeletonBlock width="50%" />
        </Card>
      ))}
    </View>
  );
}

export function ProductGridSkeleton({ columnCount }) {
  return (
    <Skeleton>
      <CardRow columnCount={columnCount} />
      <CardRow columnCount={columnCount} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, padding: SPACING.md },
});
