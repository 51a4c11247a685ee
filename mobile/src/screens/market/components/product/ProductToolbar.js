import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { MAX_FONT_SCALES, SPACING } from '../../../../constants/theme';
import { useColors } from '../../../../context/ThemeContext';
import { CartButton } from '../CartButton';

/** Round buttons over the photo, which become a titled header once it has scrolled away. */
export function ProductToolbar({ title, isOverPhoto }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const fill = isOverPhoto ? 'surface' : undefined;

  return (
    <View
      style={[
        styles.toolbar,
        isOverPhoto ? styles.overPhoto : { backgroundColor: colors.background },
      ]}
    >
      <IconButton
        icon="arrow-back"
        label={t('common.back')}
        fill={fill}
        onPress={navigation.goBack}
      />
      {!isOverPhoto && (
        <AppText
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <CartButton fill={fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.sm,
  },
  overPhoto: { pointerEvents: 'box-none' },
  title: { flex: 1 },
});
