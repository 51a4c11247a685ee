import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../constants/theme';
import { useColor } from '../context/ThemeContext';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = SIZES.iconTile }) {
  const backgroundColor = useColor(`${tone}Tint`);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.input },
});
