import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconText } from '../../../../components/IconText';
import { MAX_FONT_SCALES, SPACING } from '../../../../constants/theme';

const APPEARANCES = {
  saved: { icon: 'checkmark', color: 'textSecondary', labelKey: 'reportForm.saved' },
  failed: { icon: 'alert-circle', color: 'error', labelKey: 'reportForm.notSaved' },
};

export function SaveIndicator({ status }) {
  const { t } = useTranslation();
  if (!status) return null;
  const { icon, color, labelKey } = APPEARANCES[status];
  return (
    <IconText
      icon={icon}
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
      style={styles.indicator}
    >
      {t(labelKey)}
    </IconText>
  );
}

const styles = StyleSheet.create({
  indicator: { gap: SPACING.xs, marginRight: SPACING.md },
});
