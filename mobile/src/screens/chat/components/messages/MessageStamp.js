import { formatTime } from '@mapire/domain/formats';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Touchable } from '../../../../components/Touchable';
import {
  BRAND_COLORS,
  ICON_SIZES,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
} from '../../../../constants/theme';
import { useConversationContext } from '../../ConversationContext';
import { DeliveryMark } from '../DeliveryMark';

const AVERAGE_CHARACTER_WIDTH = 5.5;

/** Reserves the stamp's width after a text: on its last line when it fits there, else below. */
export function StampSpacer({ row }) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.badge);
  const timeWidth = formatTime(row.shownAt).length * AVERAGE_CHARACTER_WIDTH * fontScale;
  const markWidth = row.status ? SPACING.xs + ICON_SIZES.xs : 0;
  return <View style={{ width: SPACING.sm + timeWidth + markWidth, height: SPACING.xs }} />;
}

/** The time and the delivery mark, in the bottom right corner of a bubble. */
export function MessageStamp({ row, color, isOverMedia, onPress }) {
  const { t } = useTranslation();
  const { peer } = useConversationContext();
  const { message, isOwn, shownAt, status } = row;
  const time = formatTime(shownAt);
  const contentColor = isOverMedia ? BRAND_COLORS.white : color;
  const labelParts = [
    isOwn ? t('chat.you') : peer.fullName,
    time,
    status && t(`chat.statuses.${status}`),
  ];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={t('chat.message.menuHint')}
      disabled={Boolean(message.deletedAt)}
      onPress={onPress}
      style={[styles.stamp, isOverMedia && styles.overMedia]}
    >
      <AppText variant="badge" weight="regular" color={contentColor}>
        {time}
      </AppText>
      <DeliveryMark status={status} size="xs" color={contentColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
  },
  overMedia: { margin: SPACING.xs, backgroundColor: BRAND_COLORS.scrim },
});
