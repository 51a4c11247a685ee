import { LinearGradient } from 'expo-linear-gradient';
import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient as SvgLinearGradient,
  Mask,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import { BRAND_COLORS } from '../constants/theme';

export const WEAVE_TILE_PATH =
  'M2 4h14M2 9h14M2 14h14M22 2v14M27 2v14M32 2v14M4 20v14M9 20v14M14 20v14M20 22h14M20 27h14M20 32h14';

const Weave = memo(function Weave() {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={`${id}tile`}
            width={36}
            height={36}
            patternUnits="userSpaceOnUse"
            patternTransform="rotate(45)"
          >
            <Path
              d={WEAVE_TILE_PATH}
              stroke={BRAND_COLORS.white}
              strokeOpacity={0.13}
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </Pattern>
          <SvgLinearGradient id={`${id}fade`} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0.2" stopColor={BRAND_COLORS.white} stopOpacity={0} />
            <Stop offset="1" stopColor={BRAND_COLORS.white} />
          </SvgLinearGradient>
          <Mask id={`${id}mask`}>
            <Rect width="100%" height="100%" fill={`url(#${id}fade)`} />
          </Mask>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}tile)`} mask={`url(#${id}mask)`} />
      </Svg>
    </View>
  );
});

/** The brand gradient with the weave. Its content uses BRAND_COLORS in both themes. */
export function BrandBackground({ style, children }) {
  return (
    <LinearGradient
      colors={[BRAND_COLORS.gradientStart, BRAND_COLORS.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.background, style]}
    >
      <Weave />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  background: { overflow: 'hidden' },
});
