import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANIMATION_DURATION_MS } from '../constants/theme';
import { useColors } from '../context/ThemeContext';
import { Icon } from './Icon';

/** An image that fades in over a placeholder and is cached on disk. `style` gives its size. */
export function Photo({ uri, contentFit = 'cover', style }) {
  const colors = useColors();
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceMuted }, style]}>
      {(!uri || uri === failedUri) && <Icon name="image-outline" size="lg" color="textSecondary" />}
      <Image
        source={uri}
        recyclingKey={uri}
        alt=""
        contentFit={contentFit}
        transition={ANIMATION_DURATION_MS}
        onError={() => setFailedUri(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
