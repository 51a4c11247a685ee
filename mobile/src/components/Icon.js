import { Ionicons } from '../constants/fonts';
import { ICON_SIZES } from '../constants/theme';
import { useColor } from '../context/ThemeContext';

/** A decorative Ionicon. `size` is a key of ICON_SIZES or a number. */
export function Icon({ name, size = 'md', color = 'text', style }) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={ICON_SIZES[size] ?? size}
      color={useColor(color)}
      style={style}
    />
  );
}
