import { splitLinks } from '@mapire/domain/chat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { SPACING } from '../../../../constants/theme';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useColor } from '../../../../context/ThemeContext';
import { useShowToast } from '../../../../context/ToastContext';

function Link({ text, url, color }) {
  const { t } = useTranslation();
  const { systemApps } = useDependencies().device;
  const showToast = useShowToast();
  const showFailure = () => showToast({ message: t('chat.message.linkFailed'), isError: true });

  return (
    <Text
      role="link"
      onPress={() => systemApps.openUrl(url).catch(showFailure)}
      style={[styles.link, { color: useColor(color) }]}
    >
      {text}
    </Text>
  );
}

/** `text` with tappable links. `children` follow it on its last line. */
export function MessageText({ text, color, linkColor, children }) {
  return (
    <AppText variant="rowTitle" weight="regular" color={color} style={styles.text}>
      {splitLinks(text).map((part, index) =>
        part.url ? <Link key={index} {...part} color={linkColor} /> : part.text,
      )}
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  link: { textDecorationLine: 'underline' },
});
