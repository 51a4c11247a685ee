import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FONT_SCALES, SIZES, SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a stack screen: Back, `title` (or `children`) and `actions`. */
export function ScreenHeader({ title, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.title}>
        {title && (
          <AppText
            variant="heading"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
      {actions}
    </View>
  );
}

/** The header of a tab: a large `title` (or `children`) and `actions`. */
export function TabHeader({ title, actions, children }) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.title}>
        {title && (
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        )}
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZES.control + SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  tabHeader: { paddingLeft: SPACING.lg },
  title: { flex: 1, paddingRight: SPACING.sm },
});
