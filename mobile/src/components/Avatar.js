import { getInitials } from '@mapire/domain/accounts';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES } from '../constants/theme';
import { useColor } from '../context/ThemeContext';
import { AppText } from './AppText';

export function Avatar({ fullName, tone = 'primary', size = SIZES.iconTile }) {
  const backgroundColor = useColor(`${tone}Tint`);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant={size > SIZES.control ? 'title' : 'body'}
        weight="bold"
        color={tone}
        allowFontScaling={false}
      >
        {getInitials(fullName)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
