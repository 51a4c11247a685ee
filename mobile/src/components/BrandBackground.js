import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import weave from '../../assets/weave.webp';
import { BRAND_COLORS } from '../constants/theme';

/** The brand gradient with the weave. Its content uses BRAND_COLORS in both themes. */
export function BrandBackground({ style, children }) {
  return (
    <LinearGradient
      colors={[BRAND_COLORS.gradientStart, BRAND_COLORS.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.background, style]}
    >
      <Image
        aria-hidden
        alt=""
        source={weave}
        contentPosition="top right"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
});
