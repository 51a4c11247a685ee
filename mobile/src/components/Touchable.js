import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with pressed feedback and the button role. Every other control builds on it. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
