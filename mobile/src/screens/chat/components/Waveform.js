import { decodeWaveform } from '@mapire/domain/chat';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useColor } from '../../../context/ThemeContext';

const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 26;

/** The bars of a voice note. Those past `progress` (0 to 1) are dimmed. */
export function Waveform({ waveform, progress = 1, color }) {
  const backgroundColor = useColor(color);
  const levels = decodeWaveform(waveform);

  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(BAR_WIDTH, level * MAX_BAR_HEIGHT), backgroundColor },
            index >= progress * levels.length && styles.dimmed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1,
    pointerEvents: 'none',
  },
  bar: { flexShrink: 1, width: BAR_WIDTH, borderRadius: RADII.pill },
  dimmed: { opacity: 0.45 },
});
