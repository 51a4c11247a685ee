import { insertNoBreakSpaces } from '@mapire/domain/text';
import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONTS, MAX_FONT_SCALES, TEXT_STYLES } from '../constants/theme';
import { useColor } from '../context/ThemeContext';

// "Telecomunicaciones" or "Bs. 12.345,67" alone has nowhere to wrap, so it shrinks to fit.
const LONG_WORD_PATTERN = /^(\S{16,24}|\S?Bs\.\s\S{9,})$/;
const SHRINK_TO_FIT_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true };

function preventUnitWrapping(children) {
  if (Array.isArray(children)) return Children.map(children, preventUnitWrapping);
  return typeof children === 'string' ? insertNoBreakSpaces(children) : children;
}

/**
 * `variant` is a key of TEXT_STYLES, `weight` a key of FONTS, and `color` a palette token or a
 * colour. A number stays on the line of its unit, except in `selectable` text, which is copied as is.
 */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  isCentered,
  isNumeric,
  style,
  children,
  ...props
}) {
  const content = props.selectable ? children : preventUnitWrapping(children);
  const isLongWord = typeof content === 'string' && LONG_WORD_PATTERN.test(content);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...(isLongWord && SHRINK_TO_FIT_PROPS)}
      {...props}
      style={[
        TEXT_STYLES[variant],
        { color: useColor(color) },
        weight && { fontFamily: FONTS[weight] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    >
      {content}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
