import { createContext, use } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** The scaling props of the enclosing Text, which a nested Text inherits as on a phone. */
const ScalingPropsContext = createContext({ allowFontScaling: true });

function reportFontScale(fontScale) {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}

function scaleStyle(style, multiplier) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
}

function shrinkToFit({ nativeEvent: { target } }) {
  if (target.scrollWidth <= target.clientWidth) return;
  const fontSize = parseFloat(getComputedStyle(target).fontSize);
  target.style.fontSize = `${Math.floor((fontSize * target.clientWidth) / target.scrollWidth)}px`;
}

/** Wraps the render function of `Component`, which is a `forwardRef` component. */
function scaleTextOf(Component, fontScale) {
  const renderUnscaled = Component.render;
  Component.render = function ScaledText(props, ref) {
    const inherited = use(ScalingPropsContext);
    const {
      allowFontScaling = inherited.allowFontScaling,
      maxFontSizeMultiplier = inherited.maxFontSizeMultiplier,
    } = props;
    const multiplier = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
      : 1;
    const style = scaleStyle(props.style, multiplier);
    const onLayout = props.adjustsFontSizeToFit ? shrinkToFit : props.onLayout;
    return (
      <ScalingPropsContext value={{ allowFontScaling, maxFontSizeMultiplier }}>
        {renderUnscaled({ ...props, style, onLayout }, ref)}
      </ScalingPropsContext>
    );
  };
}

/**
 * Makes the preview follow the browser's font size setting as the app follows a phone's.
 * react-native-web has neither font scaling nor `adjustsFontSizeToFit`.
 */
export function emulateFontScale() {
  const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = rootFontSize / DEFAULT_BROWSER_FONT_SIZE;

  reportFontScale(fontScale);
  scaleTextOf(Text, fontScale);
  scaleTextOf(TextInput, fontScale);
}
