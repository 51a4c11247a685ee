import { StyleSheet } from 'react-native';
import { BRAND_COLORS } from '../../constants/theme';
import { BrandBackground } from '../BrandBackground';
import { Icon } from '../Icon';
import { Photo } from '../Photo';

/** The picture of a course or a video. Without `uri` it shows `icon` on the brand background. */
export function CoverImage({ uri, icon, style }) {
  if (uri) return <Photo uri={uri} style={style} />;
  return (
    <BrandBackground style={[styles.fallback, style]}>
      {icon && <Icon name={icon} size="xl" color={BRAND_COLORS.white} />}
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
