import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../../components/Skeleton';
import { RADII, SIZES, SPACING } from '../../../constants/theme';

const PERSON_COUNT = 6;
const BUBBLE_WIDTHS = ['55%', '70%', '40%', '60%', '75%', '45%'];
const AVATAR_BLOCK = (
  <SkeletonBlock width={SIZES.control} height={SIZES.control} borderRadius={RADII.pill} />
);

export function PeopleSkeleton() {
  return (
    <Skeleton style={styles.people}>
      {Array.from({ length: PERSON_COUNT }, (_, index) => (
        <SkeletonRow key={index} leading={AVATAR_BLOCK} />
      ))}
    </Skeleton>
  );
}

export function MessagesSkeleton() {
  return (
    <Skeleton style={styles.messages}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownBubble}>
          <SkeletonBlock width={width} height={SIZES.iconTile} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  people: { gap: SPACING.xl, paddingTop: SPACING.md },
  messages: { flexGrow: 1, justifyContent: 'flex-end' },
  ownBubble: { alignItems: 'flex-end' },
});
