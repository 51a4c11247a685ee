import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANIMATION_DURATION_MS } from '../constants/theme';
import { useReconnectCount } from '../context/NetworkContext';
import { useColors } from '../context/ThemeContext';
import { Icon } from './Icon';

/**
 * An image that fades in over a placeholder and is cached on disk. After a failure it loads again
 * on reconnect. `placeholderUri` is a smaller copy to show until then. `style` gives its size.
 */
export function Photo({ uri, placeholderUri, contentFit = 'cover', style }) {
  const colors = useColors();
  const attemptKey = `${useReconnectCount()}:${uri}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);
  const source = attemptKey === failedAttemptKey ? placeholderUri : uri;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {source ? (
        <Image
          source={source}
          placeholder={placeholderUri}
          placeholderContentFit={contentFit}
          recyclingKey={uri}
          alt=""
          contentFit={contentFit}
          transition={ANIMATION_DURATION_MS}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size="lg" color="textSecondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
