import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../../../components/Skeleton';
import { ICON_SIZES, SIZES, SPACING } from '../../../../constants/theme';

const STEP_LABEL_WIDTHS = ['30%', '45%', '40%', '35%'];

/** The shape of the timeline's steps, for use inside a Skeleton. */
export function SkeletonSteps() {
  return STEP_LABEL_WIDTHS.map((width) => (
    <View key={width} style={styles.step}>
      <SkeletonBlock width={ICON_SIZES.lg} height={ICON_SIZES.lg} />
      <SkeletonBlock width={width} />
    </View>
  ));
}

export function ReportSkeleton() {
  return (
    <Skeleton style={styles.screen}>
      <SkeletonRow leading={<SkeletonBlock width={SIZES.control} height={SIZES.control} />} />
      <Card>
        <SkeletonSteps />
      </Card>
      <Card>
        <SkeletonBlock width="45%" height={SPACING.lg} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  screen: { gap: SPACING.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
